import type { KitchenServices } from '@/services/types';
import type { Saved } from './saved/createSaved';
import type { Session } from './session';
import type { Toasts } from './toasts';

/** What every part of the kitchen is built on. */
export interface Context {
  services: KitchenServices;
  saved: Saved;
  session: Session;
  toasts: Toasts;
}

export const isoTime = (epochMs: number) => new Date(epochMs).toISOString();
