import { use, useSyncExternalStore } from 'react';
import { kitchen } from '@/application/kitchen';
import { InView } from '../layout/inView';

const never = () => () => {};

/** Redraws only when the value that is read from the time changes, and only while in view. */
export const useTicking = <Part>(select: (now: number) => Part) =>
  useSyncExternalStore(use(InView) ? kitchen.ticks.subscribe : never, () =>
    select(kitchen.ticks.getState().now),
  );
