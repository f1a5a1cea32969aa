import type { KeyValueStorage } from './types';

/** A phone runs one copy of the app, so there is nobody to lock out. */
export const lock: KeyValueStorage['lock'] = (_name, task) => task();
