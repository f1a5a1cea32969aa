import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/services/clock/types';

export interface Toast {
  message: string;
  tone: 'info' | 'reward' | 'error';
  undo?: () => void;
}

const BRIEF_MS = 4000;
/** Long enough to dry a hand. */
const LONG_MS = 10_000;

export type Toasts = ReturnType<typeof createToasts>;

/** One message at a time: a new one takes the place of the last, but a reward never that of an Undo. */
export function createToasts(clock: Clock) {
  const store = createStore<Toast | null>(() => null);
  let cancelExpiry = () => {};

  function dismiss() {
    cancelExpiry();
    store.setState(null, true);
  }

  function show(message: string, tone: Toast['tone'] = 'info', undo?: () => void) {
    if (tone === 'reward' && store.getState()?.undo) return;
    cancelExpiry();
    cancelExpiry = clock.after(undo || tone === 'error' ? LONG_MS : BRIEF_MS, dismiss);
    store.setState({ message, tone, undo }, true);
  }

  return { store, show, dismiss };
}
