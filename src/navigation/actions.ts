import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { Platform } from 'react-native';
import { app } from '@/application/app';
import { findRecipeEntry } from '@/content/recipeIndex';
import type { Timer } from '@/domain/timers/timer';
import type { RootRoutes, TabRoutes } from './routes';

export const navigation = createNavigationContainerRef<RootRoutes>();

type Route = { name: string; params?: { id?: string } };

/**
 * Shows a screen over the one that the cook is on, so that Back returns there. An earlier copy of
 * it leaves the stack, which therefore never grows with going to and fro.
 */
function open<Name extends keyof RootRoutes>(
  name: Name,
  params: (RootRoutes[Name] & Route['params']) | undefined,
  passesOver: (route: Route, index: number, routes: Route[]) => boolean = () => false,
) {
  const state = navigation.getRootState();
  if (!state) return;
  const isCopy = (route: Route) =>
    route.name === name && (name === 'Timer' || route.params?.id === params?.id);
  const kept = state.routes.filter((route, index) => !passesOver(route, index, state.routes));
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

export const openTab = (screen: keyof TabRoutes, params?: TabRoutes['Recipes']) =>
  navigation.navigate('Tabs', { screen, params } as RootRoutes['Tabs'], { pop: true });

export const goBack = () => (navigation.canGoBack() ? navigation.goBack() : openTab('Home'));

export const openBoil = () => open('Boil', undefined);

export const openBoilForDish = () => open('Boil', { forDish: true });

export const openAddTimer = () => open('AddTimer', undefined);

export const openShopping = () => open('Shopping', undefined);

export const openTimer = (id: string) => open('Timer', { id });

export const openLogEntry = (id: string) => open('LogEntry', { id });

/** Opens a timer that has just started, if it did, in place of the screen that set it up. */
export function showStarted(timer: Timer | undefined) {
  if (timer) open('Timer', { id: timer.id }, ({ name }) => name === 'Boil');
}

/** A timer between two recipes was only the way from one to the other. */
const isTimerOverRecipe = ({ name }: Route, index: number, routes: Route[]) =>
  name === 'Timer' && routes[index - 1]?.name === 'Recipe';

/** Lands on the dish's current step, unless another is named. */
export function openRecipe(id: string, step?: number) {
  const current = app.saved.getState().dishes[id]?.place?.step;
  open('Recipe', { id, step: step ?? current }, isTimerOverRecipe);
}

/** A timer leads back to its step, and changes nothing. */
export function openOrigin({ recipeId, stop }: Timer) {
  if (recipeId)
    openRecipe(recipeId, stop?.step ?? findRecipeEntry(recipeId)?.boilingStep ?? undefined);
}
