import type { StoreApi } from 'zustand';
import type { SavedState } from './saved/state';

/**
 * Firefox puts the request to the cook, so it waits until there is something to keep. Every
 * recipe read, egg boiled and dish logged earns eggs.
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
