import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from './routes';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['eggcooking://'],
  config: {
    // Puts Home under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Recipes: 'recipes', Timers: 'timers', Progress: 'progress' } },
      Boil: { path: 'boil', parse: { forDish: (text: string) => text === 'true' } },
      AddTimer: 'add-timer',
      Timer: 'timers/:id',
      Recipe: { path: 'recipes/:id', parse: { step: Number } },
      LogEntry: 'recipes/:id/log',
      PhotoFrame: 'recipes/:id/photo',
      Shopping: 'shopping',
      Settings: 'settings',
      Privacy: 'privacy',
      NotFound: '*',
    },
  },
};
