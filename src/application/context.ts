import type { AppServices } from '@/services/types';
import type { Saved } from './saved/createSaved';
import type { Session } from './session';
import type { Toasts } from './toasts';

/** What every part of the app is built on. */
export interface Context {
  services: AppServices;
  saved: Saved;
  session: Session;
  toasts: Toasts;
}
