import type { StoreApi } from 'zustand';
import type { SavedState } from './saved/state';

/**
 * Asks for persistent storage only once the cook has earned eggs, and so has something to keep,
 * because Firefox shows a prompt for it.
 */
export function persistOnceEarned(
  saved: Pick<StoreApi<SavedState>, 'getState' | 'subscribe'>,
  persist: () => void,
) {
  const unsubscribe = saved.subscribe(check);
  check(saved.getState());

  function check({ progress }: SavedState) {
    if (progress.eggs === 0) return;
    unsubscribe();
    persist();
  }
}
