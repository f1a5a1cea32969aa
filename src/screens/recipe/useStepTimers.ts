import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/kitchen';
import { onRoute, stopToTime } from '@/domain/route';
import type { Cooking } from './useCooking';

/** A step's active timers, the stop that it would be timed for, and the first from there with no timer. */
export function useStepTimers({ recipeId, route, place }: Cooking, order: number) {
  const timers = useSaved(
    useShallow((state) =>
      state.timers.filter((each) => each.recipeId === recipeId && each.stop?.step === order),
    ),
  );
  const timed = timers.map(({ stop }) => onRoute(route, stop));
  const own = stopToTime(route, place, order);
  const free = route.find(
    (stop) => stop.step === order && stop.round >= (own?.round ?? 1) && !timed.includes(stop),
  );
  return { timers, timed, own, free };
}
