import type { Props } from './SwipeDown';

/** In a browser a pull down reloads the page, so Escape and the backdrop dismiss a sheet. */
export const SwipeDown = ({ children }: Props) => children;
