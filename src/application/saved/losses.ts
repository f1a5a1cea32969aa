import type { Decoded } from './format';
import { sizeOf } from './json';
import type { Change, Loss, LossKind, SavedState } from './state';

/** Adds the losses that are not listed yet, so that the same damage is reported once. */
export const withLosses =
  (found: Loss[]): Change =>
  (state) => {
    const unknown = found.filter(
      (loss) => !state.losses.some(({ kind, key }) => kind === loss.kind && key === loss.key),
    );
    return unknown.length ? { ...state, losses: [...state.losses, ...unknown] } : state;
  };

/** These only keep track of other data, so their loss is nothing to tell a cook. */
const BOOKKEEPING = ['logBook', 'trash', 'resetTo', 'losses', 'recovered'];

/** The losses in a damaged `SavedState`. `decoded` is null if it could not be read at all. */
export function kitchenLosses(key: string, decoded: Decoded<SavedState> | null): Loss[] {
  const loss = (kind: LossKind, count = 1) => ({ kind, key, count });
  if (!decoded) return [loss('kitchen')];
  const { content, stored, damaged } = decoded;

  function lossOf(field: string) {
    if (field === 'progress' || field === 'dishes' || field === 'drafts') return loss(field);
    if (field !== 'timers') return loss('settings');
    if (!Array.isArray(stored.timers)) return loss('timers');
    const leftOut = sizeOf(stored.timers) - content.timers.length;
    return leftOut ? loss('timers', leftOut) : loss('timerDetails');
  }
  return damaged.filter((field) => !BOOKKEEPING.includes(field)).map(lossOf);
}
