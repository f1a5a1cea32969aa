import { createStore } from 'zustand/vanilla';
import type { AlertPermission } from '@/services/alerts/types';

export type StorageFault = 'full' | 'newer' | 'unreadable';

/** What is true only of this launch. */
export interface SessionState {
  /** Null until it is known, and while the cook is being asked. */
  permission: AlertPermission | null;
  alertsFailing: boolean;
  /** The timer that was started last. */
  newestTimerId: string | null;
  /** The log entry that has just been saved, until Progress has shown it. */
  newestEntryId: string | null;
  storageFault: StorageFault | null;
  /** A page of the log is from a newer release. */
  hasNewerLog: boolean;
  /** Data that an earlier launch had set aside has been brought back. */
  hasRecovered: boolean;
}

/** What is stored could not be read, so the state in memory may lack some of it. */
export const isStoredStateUnknown = ({ storageFault }: SessionState) =>
  storageFault === 'unreadable' || storageFault === 'newer';

export const createSession = () =>
  createStore<SessionState>(() => ({
    permission: null,
    alertsFailing: false,
    newestTimerId: null,
    newestEntryId: null,
    storageFault: null,
    hasNewerLog: false,
    hasRecovered: false,
  }));

export type Session = ReturnType<typeof createSession>;
