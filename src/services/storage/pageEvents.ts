import type { KeyValueStorage } from './types';

/** A phone runs one copy of the app, so nothing else writes. */
export const onOutsideChange: KeyValueStorage['onOutsideChange'] = () => () => {};

/** Nor does a write there wait for a lock. */
export const onClosing: KeyValueStorage['onClosing'] = () => {};
