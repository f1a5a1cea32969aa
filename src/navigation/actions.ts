import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { Platform } from 'react-native';
import { app } from '@/application/app';
import { findRecipeEntry } from '@/content/recipeIndex';
import type { Timer } from '@/domain/timers/timer';
import type { RootRoutes, TabRoutes } from './routes';

export const navigation = createNavigationContainerRef<RootRoutes>();

type Route = { name: string; params?: { id?: string } };

/**
 * Pushes a recipe or a timer, and takes an earlier copy of it out of the stack: Back returns to where
 * the cook was, and going to and fro piles nothing up. `getId` would move that copy to the top
 * instead, and a native stack breaks when it is reordered (react-navigation#12346).
 */
function pushOnce(
  name: 'Recipe' | 'Timer',
  params: RootRoutes['Recipe' | 'Timer'],
  alsoDrops: (route: Route, index: number, routes: Route[]) => boolean = () => false,
) {
  const state = navigation.getRootState();
  if (!state) return;
  const isCopy = (route: Route) =>
    route.name === name && (name === 'Timer' || route.params?.id === params?.id);
  const kept = state.routes.filter((route, index) => !alsoDrops(route, index, state.routes));
  const top = kept.at(-1);
  const shown = top && isCopy(top) ? { ...top, params } : { name, params };
  const under = kept.filter((route) => !isCopy(route));
  const reset = (routes: object[]) =>
    navigation.dispatch(
      CommonActions.reset({ ...state, routes, index: routes.length - 1 } as never),
    );
  if (Platform.OS !== 'web' || !kept.slice(0, -1).some(isCopy)) return reset([...under, shown]);

  // The browser's history gains an entry only when the stack grows, so it must see the copy go first.
  const stopListening = navigation.addListener('state', () => {
    stopListening();
    queueMicrotask(() => reset([...under, shown]));
  });
  reset(under);
}

/** Goes back to the screen if it is in the stack already. */
const POP = { pop: true };

export const openTab = (screen: keyof TabRoutes, params?: TabRoutes['Recipes']) =>
  navigation.navigate('Tabs', { screen, params } as RootRoutes['Tabs'], POP);

export const goBack = () => (navigation.canGoBack() ? navigation.goBack() : openTab('Home'));

export const openBoil = () => navigation.navigate('Boil', undefined, POP);

export const openBoilForDish = () => navigation.navigate('Boil', { forDish: true }, POP);

export const openAddTimer = () => navigation.navigate('AddTimer', undefined, POP);

export const openShopping = () => navigation.navigate('Shopping', undefined, POP);

export const openTimer = (id: string) => pushOnce('Timer', { id });

export const openLogEntry = (id: string) => navigation.navigate('LogEntry', { id }, POP);

/** Opens a timer that has just started, if it did, in place of the screen that set it up. */
export function showStarted(timer: Timer | undefined) {
  if (timer) pushOnce('Timer', { id: timer.id }, ({ name }) => name === 'Boil');
}

/** A timer between two recipes was only the way from one to the other. */
const isTimerOverRecipe = ({ name }: Route, index: number, routes: Route[]) =>
  name === 'Timer' && routes[index - 1]?.name === 'Recipe';

/** Lands on the dish's current step, unless another is named. */
export function openRecipe(id: string, step?: number) {
  const current = app.saved.getState().dishes[id]?.place?.step;
  pushOnce('Recipe', { id, step: step ?? current }, isTimerOverRecipe);
}

/** A timer leads back to its step, and changes nothing. */
export function openOrigin({ recipeId, stop }: Timer) {
  if (recipeId)
    openRecipe(recipeId, stop?.step ?? findRecipeEntry(recipeId)?.boilingStep ?? undefined);
}
