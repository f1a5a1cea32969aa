import { advanceTimer } from '@/domain/timers/moves';
import { MAX_ACTIVE_TIMERS, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from '../context';

type UndoableMove = 'restart' | 'close';

interface Offer {
  toastId: number;
  move: UndoableMove;
  former: Timer;
  position: number;
  madeAt: number;
}

const DOUBLE_TAP_MS = 1000;

export function createUndoOffers({ services: { clock }, saved, toasts }: Context) {
  let offers: Offer[] = [];

  function withdraw(matches: (former: Timer) => boolean) {
    for (const { former, toastId } of offers) if (matches(former)) toasts.dismiss(toastId);
    offers = offers.filter(({ toastId }) => toasts.isShown(toastId));
  }

  function undo({ former, position, toastId }: Offer) {
    if (!toasts.isShown(toastId)) return;
    const isOther = ({ id }: Timer) => id !== former.id;
    const hasRoom = (timers: Timer[]) => timers.filter(isOther).length < MAX_ACTIVE_TIMERS;
    if (!hasRoom(saved.store.getState().timers)) {
      toasts.show(t('timers.limit'), 'error');
      return;
    }
    withdraw(({ id }) => id === former.id);
    const now = clock.now();
    saved.update((state) => {
      if (!hasRoom(state.timers)) return state;
      const index = state.timers.findIndex(({ id }) => id === former.id);
      const liveActivityId = state.timers[index]?.liveActivityId ?? null;
      const timers = state.timers.filter(isOther);
      timers.splice(
        index < 0 ? position : index,
        0,
        advanceTimer({ ...former, liveActivityId }, now),
      );
      return { ...state, timers };
    });
  }

  function offer(move: UndoableMove, former: Timer, position: number) {
    const madeAt = clock.steady();
    // A second tap on Restart must not replace the time that the first one took away.
    const isRepeat = (earlier: Offer) =>
      earlier.former.id === former.id &&
      earlier.move === move &&
      madeAt - earlier.madeAt < DOUBLE_TAP_MS;
    if (offers.some(isRepeat)) return;

    withdraw(({ id }) => id === former.id);
    if (former.rang) return;
    const message = t(`timers.undoable.${move}`, { label: former.label });
    const toastId = toasts.show(message, 'info', () => undo(made));
    const made: Offer = { toastId, move, former, position, madeAt };
    offers.push(made);
  }

  // A restarted timer that has rung, or that another tab has closed, has nothing to go back to.
  saved.store.subscribe(({ timers }) => {
    const isSpent = ({ move, former }: Offer) =>
      move === 'restart' && !timers.some(({ id, rang }) => id === former.id && !rang);
    const spent = offers.filter(isSpent).map(({ former }) => former);
    withdraw((former) => spent.includes(former));
  });

  return { offer, withdraw };
}
