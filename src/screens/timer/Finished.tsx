import { View } from 'react-native';
import { earnedText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { Dock } from '@/components/layout/Dock';
import { useLinesHeight } from '@/components/layout/largeText';
import { FollowUpButton, useFollowUp } from '@/components/timers/FollowUpButton';
import { TasteQuestion } from '@/components/timers/TasteQuestion';
import { useIceBathOffer } from '@/components/timers/useIceBathOffer';
import type { BoiledPot } from '@/domain/boil/boiledPot';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { goBack, showStarted } from '@/navigation/actions';
import { layout, size, useSurfaces } from '@/theme';
import { dockStyles } from './TimerDock';

interface Props {
  /** Unknown after a reload. */
  timer?: Timer;
  pot?: BoiledPot;
  /** The dock has only its main buttons. */
  isBare: boolean;
}

export function Finished({ pot, isBare }: Props) {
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
      {isBare && <Text variant="label">{earnedText(pot.eggCount)}</Text>}
      <TasteQuestion pot={pot} style={[surfaces.card, layout.compact]} />
      <Text color="textSecondary">{t('timers.potEndedHint')}</Text>
    </>
  );
}

/** As high as the dock of a running timer, so that another alarm's Stop above it stays where it is. */
export function FinishedDock({ timer, pot, isBare }: Props) {
  const next = useFollowUp(timer);
  const iceBath = useIceBathOffer(pot);
  const followUp = next?.kind === 'nextStep' ? next : iceBath;
  const height = Math.max(size.button, useLinesHeight(1));
  const earned = (
    <View style={[layout.centred, { height }]}>
      {pot && <Text variant="label">{earnedText(pot.eggCount)}</Text>}
    </View>
  );
  return (
    <Dock details={!isBare && earned}>
      <View style={dockStyles.row}>
        {followUp && (
          <FollowUpButton
            inBar
            followUp={followUp}
            onStarted={showStarted}
            style={dockStyles.half}
          />
        )}
        <Button
          large
          inBar={isBare}
          variant={followUp ? 'outlined' : 'filled'}
          title={t('common.done')}
          onPress={goBack}
          style={dockStyles.half}
        />
      </View>
    </Dock>
  );
}
