import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/services/clock/types';

export interface Toast {
  id: number;
  message: string;
  tone: 'info' | 'reward' | 'error';
  undo?: () => void;
}

const BRIEF_MS = 4000;
/** Long enough to dry a hand. */
const LONG_MS = 10_000;
/** An Undo never makes room: each has its ten seconds. */
const MOST_NOTICES = 2;

export type Toasts = ReturnType<typeof createToasts>;

export function createToasts(clock: Clock) {
  const store = createStore<Toast[]>(() => []);
  const cancelExpiry = new Map<number, () => void>();
  let lastId = 0;

  function dismiss(id: number) {
    if (!cancelExpiry.has(id)) return;
    cancelExpiry.get(id)?.();
    cancelExpiry.delete(id);
    store.setState((toasts) => toasts.filter((toast) => toast.id !== id), true);
  }

  function show(message: string, tone: Toast['tone'] = 'info', undo?: () => void) {
    const shown = store.getState();
    const twin = undo ? undefined : shown.find((toast) => toast.message === message);
    const notices = shown.filter((toast) => !toast.undo);
    const replaced = twin ?? (notices.length >= MOST_NOTICES ? notices[0] : undefined);
    if (replaced) dismiss(replaced.id);

    const id = ++lastId;
    const lifetime = undo || tone === 'error' ? LONG_MS : BRIEF_MS;
    cancelExpiry.set(
      id,
      clock.after(lifetime, () => dismiss(id)),
    );
    store.setState((toasts) => [...toasts, { id, message, tone, undo }], true);
    return id;
  }

  return { store, show, dismiss, isShown: (id: number) => cancelExpiry.has(id) };
}
