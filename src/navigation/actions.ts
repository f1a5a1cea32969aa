import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { kitchen } from '@/application/kitchen';
import { findRecipeEntry } from '@/content/recipeIndex';
import type { Timer } from '@/domain/timers/timer';
import type { RootRoutes, TabRoutes } from './routes';

export const navigation = createNavigationContainerRef<RootRoutes>();

const entryInProgress = () =>
  navigation.getRootState()?.routes.find(({ name }) => name === 'LogEntry');

/** Goes back to a screen that is already open, but never past an entry that is being written. */
const returning = () => ({ pop: !entryInProgress() });

export const openTab = (screen: keyof TabRoutes, params?: TabRoutes['Recipes']) =>
  navigation.navigate('Tabs', { screen, params } as RootRoutes['Tabs'], { pop: true });

export const goBack = () => (navigation.canGoBack() ? navigation.goBack() : openTab('Home'));

export const openBoil = () => navigation.navigate('Boil', undefined, returning());

export const openAddTimer = () => navigation.navigate('AddTimer');

export const openTimer = (id: string) => navigation.navigate('Timer', { id }, returning());

/** There is one entry at a time, so an unfinished one comes first. */
export function openLogEntry(id: string) {
  const unfinished = entryInProgress()?.params as RootRoutes['LogEntry'] | undefined;
  navigation.navigate('LogEntry', unfinished ?? { id }, { pop: true });
}

/** Opens a timer that has just started, if it did. `replace` closes the screen that set it up. */
export function showStarted(timer: Timer | undefined, { replace = false } = {}) {
  if (timer && replace) navigation.dispatch(StackActions.replace('Timer', { id: timer.id }));
  else if (timer) openTimer(timer.id);
}

export const openRecipe = (id: string, step?: number) =>
  navigation.navigate('Recipe', { id, step }, returning());

/** A step timer leads to its step, at the servings that it was started for. */
export function openOrigin({ recipeId, step }: Timer) {
  if (!recipeId) return;
  if (step) kitchen.dishes.returnTo(recipeId, step.servings);
  openRecipe(recipeId, step?.order ?? findRecipeEntry(recipeId)?.boilingStep ?? undefined);
}
