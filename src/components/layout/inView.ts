import { createContext } from 'react';

/** False on a screen that is mounted under or beside the one that the cook sees. */
export const InView = createContext(true);
