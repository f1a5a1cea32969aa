import { createStore } from 'zustand/vanilla';
import type { AlertPermission } from '@/services/alerts/types';

export type StorageFault = 'full' | 'newer' | 'unreadable';

/** What is true only of this launch. */
export interface SessionState {
  inFront: boolean;
  /** Null until it is known, and while the cook is being asked. */
  permission: AlertPermission | null;
  alertsFailing: boolean;
  storageFault: StorageFault | null;
  /** Damaged data was moved aside, and the cook has not yet dismissed the message. */
  setAside: boolean;
}

export const createSession = (inFront: boolean) =>
  createStore<SessionState>(() => ({
    inFront,
    permission: null,
    alertsFailing: false,
    storageFault: null,
    setAside: false,
  }));

export type Session = ReturnType<typeof createSession>;
