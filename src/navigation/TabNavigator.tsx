import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RecipeListScreen } from '@/screens/recipeList/RecipeListScreen';
import { TimersScreen } from '@/screens/timers/TimersScreen';
import { gateScreen } from './gateScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_COUNT = 4;
const WARM_UP_STEP_MS = 100;

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** After the first screen, the other tabs are drawn unseen, one by one, ready for a first visit. */
export function TabNavigator() {
  const [warmCount, setWarmCount] = useState(0);
  useEffect(() => {
    if (warmCount === TAB_COUNT) return;
    const timeout = setTimeout(() => setWarmCount(warmCount + 1), WARM_UP_STEP_MS);
    return () => clearTimeout(timeout);
  }, [warmCount]);
  const turn = (index: number) => ({ lazy: index >= warmCount });

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={gateScreen}
      tabBar={tabBar}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} options={turn(0)} />
      <Tabs.Screen name="Recipes" getComponent={() => RecipeListScreen} options={turn(1)} />
      <Tabs.Screen name="Timers" getComponent={() => TimersScreen} options={turn(2)} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressScreen} options={turn(3)} />
    </Tabs.Navigator>
  );
}
