import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { kitchen } from '@/application/kitchen';
import type { Timer } from '@/domain/timers/timer';
import type { RootRoutes, TabRoutes } from './routes';

export const navigation = createNavigationContainerRef<RootRoutes>();

/** Goes back to a screen that is already open, so that hopping about never piles them up. */
const RETURN = { pop: true };

export const openTab = (screen: keyof TabRoutes, params?: TabRoutes['Recipes']) =>
  navigation.navigate('Tabs', { screen, params } as RootRoutes['Tabs'], RETURN);

export const goBack = () => (navigation.canGoBack() ? navigation.goBack() : openTab('Home'));

export const openBoil = () => navigation.navigate('Boil', undefined, RETURN);

export const openAddTimer = () => navigation.navigate('AddTimer');

/** An entry that is being written must still be there after a look at a timer. */
const isWritingEntry = () =>
  navigation.getRootState()?.routes.some(({ name }) => name === 'LogEntry');

export const openTimer = (id: string) =>
  navigation.navigate('Timer', { id }, { pop: !isWritingEntry() });

/** Opens a timer that has just started, if it did. `replace` closes the screen that set it up. */
export function showStarted(timer: Timer | undefined, { replace = false } = {}) {
  if (timer && replace) navigation.dispatch(StackActions.replace('Timer', { id: timer.id }));
  else if (timer) openTimer(timer.id);
  return timer;
}

export const openRecipe = (id: string, step?: number) =>
  navigation.navigate('Recipe', { id, step }, { pop: !isWritingEntry() });

/** A step timer leads to its step, at the servings that it was started for. */
export function openOrigin({ recipeId, step }: Timer) {
  if (!recipeId) return;
  if (step) kitchen.dishes.returnTo(recipeId, step.servings);
  openRecipe(recipeId, step?.order);
}
