import { MAX_ACTIVE_TIMERS } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from '../context';
import type { Change } from '../saved/state';

export type UpdateWithinLimit = ReturnType<typeof createLimit>;

/** Returns a `saved.update` that refuses, with a message, a change that leaves too many timers. */
export function createLimit({ saved, toasts }: Context) {
  let toastId = 0;
  saved.store.subscribe((state, before) => {
    if (state.timers.length !== before.timers.length) toasts.dismiss(toastId);
  });

  return function updateWithinLimit(change: Change) {
    const before = saved.store.getState();
    saved.update((state) => {
      const after = change(state);
      return after.timers.length <= MAX_ACTIVE_TIMERS ? after : state;
    });
    const fits = saved.store.getState() !== before;
    if (fits) toasts.dismiss(toastId);
    else toastId = toasts.show(t('timers.limit'), 'error');
    return fits;
  };
}
