import { kitchen, useSaved } from '@/application/kitchen';
import { nextText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { TasteQuestion } from '@/components/timers/TasteQuestion';
import { ICE_BATH_SEC } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { followLink, goBack, showStarted } from '@/navigation/actions';
import { useSurfaces } from '@/theme';

/** The end of a pot from which at least one egg came out at its alarm. */
export const endsBoiledPot = ({ egg, rang }: Timer) => !!egg && (rang || egg.boiledAt.length > 0);

/** Lies at the top of the page, clear of the thumb that has just tapped Stop. */
export function Finished({ timer }: { timer: Timer }) {
  const surfaces = useSurfaces();
  const { recipeId } = timer;
  const upNext = useSaved(({ dishes }) => recipeId && timer.step && dishes[recipeId]?.upNext);
  if (recipeId && upNext) {
    return (
      <EmptyState icon="checkmark-circle" title={t('timers.ended')} message={nextText(upNext)}>
        <Button large title={t('recipe.nextStep')} onPress={() => followLink(recipeId, upNext)} />
        <Button variant="outlined" title={t('common.done')} onPress={goBack} />
      </EmptyState>
    );
  }
  if (!endsBoiledPot(timer)) {
    return (
      <EmptyState
        icon="checkmark-circle"
        title={t('timers.ended')}
        message={t('timers.endedOther')}
      >
        <Button title={t('common.done')} onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <EmptyState
        icon="checkmark-circle"
        title={t('timers.potEnded')}
        message={t('timers.potEndedHint')}
      >
        <Button
          large
          icon="timer-outline"
          title={t('timers.startIceBath', { time: clockText(ICE_BATH_SEC) })}
          onPress={() => showStarted(kitchen.timers.startIceBath())}
        />
        <Button variant="outlined" title={t('common.done')} onPress={goBack} />
      </EmptyState>
      <TasteQuestion style={surfaces.card} />
    </>
  );
}
