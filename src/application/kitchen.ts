import { useEffect } from 'react';
import { useStore } from 'zustand';
import { services } from '@/services';
import { createKitchen } from './createKitchen';
import type { LogState } from './log/createLog';
import type { SavedState } from './saved/state';
import type { SessionState } from './session';

export const kitchen = createKitchen(services);

export const useSaved = <Part>(select: (state: SavedState) => Part) =>
  useStore(kitchen.saved, select);

export const useSession = <Part>(select: (state: SessionState) => Part) =>
  useStore(kitchen.session, select);

/** The log is read after the first screen, or as soon as a screen shows a part of it. */
export function useLog<Part>(select: (state: LogState) => Part) {
  useEffect(() => void kitchen.log.open(), []);
  return useStore(kitchen.log.store, select);
}
