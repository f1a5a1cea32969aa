import { View } from 'react-native';
import { earnedText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/components/layout/largeText';
import { FollowUpButton, useFollowUp } from '@/components/timers/FollowUpButton';
import { TasteQuestion } from '@/components/timers/TasteQuestion';
import { useIceBathOffer } from '@/components/timers/useIceBathOffer';
import type { BoiledPot } from '@/domain/boil/boiledPot';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { goBack, showStarted } from '@/navigation/actions';
import { layout, useSurfaces } from '@/theme';
import { dockStyles, TwoRowDock } from './TwoRowDock';

interface Props {
  /** Unknown after a reload. */
  timer?: Timer;
  pot?: BoiledPot;
}

export function Finished({ pot }: Pick<Props, 'pot'>) {
  const hasLargeText = useHasLargeText();
  const surfaces = useSurfaces();
  if (!pot) {
    return (
      <EmptyState
        icon="checkmark-circle"
        title={t('timers.ended')}
        message={t('timers.endedOther')}
      />
    );
  }
  return (
    <>
      <Text variant="title">{t('timers.potEnded')}</Text>
      {hasLargeText && <Text variant="label">{earnedText(pot.eggCount)}</Text>}
      <TasteQuestion pot={pot} style={[surfaces.card, layout.compact]} />
      <Text color="textSecondary">{t('timers.potEndedHint')}</Text>
    </>
  );
}

export function FinishedDock({ timer, pot }: Props) {
  const next = useFollowUp(timer);
  const iceBath = useIceBathOffer(pot);
  const followUp = next?.kind === 'nextStep' ? next : iceBath;
  const earned = pot && (
    <Text variant="label" style={layout.centredText}>
      {earnedText(pot.eggCount)}
    </Text>
  );
  return (
    <TwoRowDock upper={earned}>
      <View style={dockStyles.row}>
        {followUp && (
          <FollowUpButton
            inBar
            followUp={followUp}
            onStarted={showStarted}
            style={dockStyles.followUp}
          />
        )}
        <Button
          large
          lines={1}
          variant={followUp ? 'outlined' : 'filled'}
          title={t('common.done')}
          onPress={goBack}
          style={dockStyles.main}
        />
      </View>
    </TwoRowDock>
  );
}
