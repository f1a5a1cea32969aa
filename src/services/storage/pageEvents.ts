import type { KeyValueStorage } from './types';

/** A phone runs one copy of the app, so nothing else writes. */
export const onOutsideChange: KeyValueStorage['onOutsideChange'] = () => () => {};

/** A phone's writes wait for no lock, so there is nothing to flush on closing. */
export const onClosing: KeyValueStorage['onClosing'] = () => {};
