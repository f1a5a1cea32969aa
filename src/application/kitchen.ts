import { useStore } from 'zustand';
import { services } from '@/services';
import { createKitchen } from './createKitchen';
import type { SavedState } from './saved/state';
import type { SessionState } from './session';

export const kitchen = createKitchen(services);

export const useSaved = <Part>(select: (state: SavedState) => Part) =>
  useStore(kitchen.saved, select);

export const useSession = <Part>(select: (state: SessionState) => Part) =>
  useStore(kitchen.session, select);
