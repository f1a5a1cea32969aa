import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens } from 'react-native-screens';
import type { TabRoutes } from '@/navigation/routes';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { TimersScreen } from '@/screens/timers/TimersScreen';
import { ProgressScreen, RecipeListScreen } from './lateScreens';
import { TabBar } from './TabBar';

// Without this a browser only stacks the tabs, and the keyboard reaches those underneath.
enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

export const TabNavigator = () => (
  <Tabs.Navigator
    backBehavior="history"
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
    <Tabs.Screen name="Recipes" getComponent={() => RecipeListScreen} />
    <Tabs.Screen name="Timers" getComponent={() => TimersScreen} />
    <Tabs.Screen name="Progress" getComponent={() => ProgressScreen} />
  </Tabs.Navigator>
);
