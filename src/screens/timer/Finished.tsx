import { kitchen, useSaved } from '@/application/kitchen';
import { nextText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Dock } from '@/components/layout/Dock';
import { TasteQuestion } from '@/components/timers/TasteQuestion';
import { useIsTextHuge } from '@/components/timers/useIsTextHuge';
import { BOILED_EGGS_ID, ICE_BATH_SEC } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { followLink, goBack, showStarted } from '@/navigation/actions';
import { useSurfaces } from '@/theme';

/** A pot's end counts as one only if some egg came out of it at its alarm. */
export const endingOf = ({ egg, rang }: Timer) =>
  egg && (rang || egg.boiledAt.length > 0) ? 'pot' : 'timer';

interface Props {
  /** Unknown after a reload. */
  timer?: Timer;
  isPot: boolean;
}

const useUpNext = (timer?: Timer) =>
  useSaved(({ dishes }) => (timer?.recipeId && timer.step ? dishes[timer.recipeId]?.upNext : null));

export function Finished({ timer, isPot }: Props) {
  const surfaces = useSurfaces();
  const upNext = useUpNext(timer);
  const message = upNext
    ? nextText(upNext)
    : t(isPot ? 'timers.potEndedHint' : 'timers.endedOther');
  return (
    <>
      <EmptyState
        icon="checkmark-circle"
        title={t(isPot ? 'timers.potEnded' : 'timers.ended')}
        message={message}
      />
      {(isPot || timer?.recipeId === BOILED_EGGS_ID) && <TasteQuestion style={surfaces.card} />}
    </>
  );
}

export function FinishedDock({ timer, isPot }: Props) {
  const upNext = useUpNext(timer);
  const recipeId = timer?.recipeId;
  const large = !useIsTextHuge();
  const variant = upNext || isPot ? 'outlined' : 'filled';
  return (
    <Dock>
      <Button large={large} grow={1} variant={variant} title={t('common.done')} onPress={goBack} />
      {isPot && (
        <Button
          large={large}
          grow={9}
          title={t('timers.startIceBath', { time: clockText(ICE_BATH_SEC) })}
          onPress={() => showStarted(kitchen.timers.startIceBath())}
        />
      )}
      {upNext && recipeId && (
        <Button
          large={large}
          grow={9}
          title={t('recipe.nextStep')}
          onPress={() => followLink(recipeId, upNext)}
        />
      )}
    </Dock>
  );
}
