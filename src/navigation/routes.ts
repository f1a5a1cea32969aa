import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Recipes: { category?: string } | undefined;
  Timers: undefined;
  Progress: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Boil: { forDish?: boolean } | undefined;
  AddTimer: undefined;
  /** Once it has ended, `ended` is its pot's id, or "timer". */
  Timer: { id: string; ended?: string };
  Recipe: { id: string; step?: number };
  LogEntry: { id: string };
  PhotoFrame: { id: string };
  Shopping: undefined;
  Settings: undefined;
  Privacy: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
