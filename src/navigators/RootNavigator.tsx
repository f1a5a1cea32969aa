import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { app } from '@/application/app';
import { useReducedMotion } from '@/components/common/useReducedMotion';
import { navigation, openTimer } from '@/navigation/actions';
import { linking } from '@/navigation/linking';
import type { RootRoutes } from '@/navigation/routes';
import { BoilScreen } from '@/screens/boil/BoilScreen';
import { NotFoundScreen } from '@/screens/errors/NotFoundScreen';
import { PhotoFrameScreen } from '@/screens/photoFrame/PhotoFrameScreen';
import { TimerScreen } from '@/screens/timer/TimerScreen';
import { AddTimerScreen } from '@/screens/timers/AddTimerScreen';
import { useColors, useIsDark } from '@/theme';
import {
  LogEntryScreen,
  PrivacyScreen,
  RecipeScreen,
  SettingsScreen,
  ShoppingScreen,
  useFetchLateScreens,
} from './lateScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** `getComponent` puts off evaluating a screen's code until it is first shown. */
export function RootNavigator() {
  const [isReady, setReady] = useState(false);
  const { background } = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  useEffect(() => (isReady ? app.onAlertTap(openTimer) : undefined), [isReady]);
  useFetchLateScreens();

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...base, colors: { ...base.colors, background } }}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Boil" getComponent={() => BoilScreen} />
        <Stack.Screen name="AddTimer" getComponent={() => AddTimerScreen} />
        <Stack.Screen name="Timer" getComponent={() => TimerScreen} />
        <Stack.Screen name="Recipe" getComponent={() => RecipeScreen} />
        <Stack.Screen
          name="LogEntry"
          getId={({ params }) => params.id}
          getComponent={() => LogEntryScreen}
        />
        <Stack.Screen name="PhotoFrame" getComponent={() => PhotoFrameScreen} />
        <Stack.Screen name="Shopping" getComponent={() => ShoppingScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
