import { MAX_ACTIVE_TIMERS, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from '../context';

export type CheckRoom = ReturnType<typeof createLimit>;

export const hasRoom = (timers: Timer[], added: number) =>
  added === 0 || timers.length + added <= MAX_ACTIVE_TIMERS;

/** Returns a function that says whether more timers fit, and tells the cook if they do not. */
export function createLimit({ saved, toasts }: Context) {
  const message = t('timers.limit');
  saved.store.subscribe(({ timers }, before) => {
    const isShown = toasts.store.getState()?.message === message;
    if (isShown && timers.length !== before.timers.length) toasts.dismiss();
  });

  return function checkRoom(added: number) {
    const fits = hasRoom(saved.store.getState().timers, added);
    if (!fits) toasts.show(message, 'error');
    return fits;
  };
}
