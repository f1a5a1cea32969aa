import { useSaved } from '@/application/app';
import type { FollowUp } from '@/application/timers/followUp';
import { isOver, offersIceBath, type BoiledPot } from '@/domain/boil/boiledPot';
import { useTicking } from './useTicking';

export function useIceBathOffer(pot?: BoiledPot): FollowUp | null {
  const isInTime = useTicking((now) => !!pot && offersIceBath(pot, now));
  const isPotOver = useSaved(({ timers }) => !!pot && isOver(pot, timers));
  return pot && isInTime && isPotOver ? { kind: 'iceBath', potId: pot.id } : null;
}
