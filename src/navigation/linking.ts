import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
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

  /** After a reload, Back from Photo frame still leads to the entry that has the shot. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const top = state?.routes.at(-1);
    if (!state || top?.name !== 'PhotoFrame') return state;
    const routes = [...state.routes.slice(0, -1), { name: 'LogEntry', params: top.params }, top];
    return { routes, index: routes.length - 1 };
  },
};
