import type { KeyValueStorage } from './types';

/** A phone runs one copy of the app, so nothing else writes. */
export const onOutsideChange: KeyValueStorage['onOutsideChange'] = () => () => {};
