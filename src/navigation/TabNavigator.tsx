import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RecipeListScreen } from '@/screens/recipeList/RecipeListScreen';
import { TimersScreen } from '@/screens/timers/TimersScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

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
