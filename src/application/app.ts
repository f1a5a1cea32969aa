import { useEffect } from 'react';
import { useStore } from 'zustand';
import { services } from '@/services';
import { createApp } from './createApp';
import type { LogState } from './log/createLog';
import type { SavedState } from './saved/state';
import type { SessionState } from './session';

export const app = createApp(services);

export const useSaved = <Part>(select: (state: SavedState) => Part) => useStore(app.saved, select);

export const useSession = <Part>(select: (state: SessionState) => Part) =>
  useStore(app.session, select);

/** The log is read after the first screen, or as soon as a screen shows a part of it. */
export function useLog<Part>(select: (state: LogState) => Part) {
  useEffect(() => void app.log.open(), []);
  return useStore(app.log.store, select);
}
