import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { services } from '@/services';
import { createKitchen } from './createKitchen';
import type { SavedState } from './saved/state';
import type { SessionState } from './session';
import { createViewGate } from './viewGate';

export const kitchen = createKitchen(services);

export const newViewGate = () =>
  createViewGate({ changes: kitchen.saved.subscribe, ticks: kitchen.ticks.subscribe });

export const ScreenGate = createContext(newViewGate());

export const useSaved = <Part>(select: (state: SavedState) => Part) =>
  useSyncExternalStore(use(ScreenGate).changes, () => select(kitchen.saved.getState()));

/** Redraws only when the value that is read from the time changes. */
export const useTicking = <Part>(select: (now: number) => Part) =>
  useSyncExternalStore(use(ScreenGate).ticks, () => select(kitchen.ticks.getState().now));

export const useSession = <Part>(select: (state: SessionState) => Part) =>
  useStore(kitchen.session, select);
