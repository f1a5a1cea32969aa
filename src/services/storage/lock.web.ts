import type { KeyValueStorage } from './types';

export const lock: KeyValueStorage['lock'] = async (task) =>
  navigator.locks.request('storage', task);
