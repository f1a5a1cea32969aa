import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { app, useSaved } from '@/application/app';
import { hasRoom } from '@/application/timers/limit';
import { closedBy } from '@/application/timers/undo';
import { earnedText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { MoveGuard } from '@/components/common/MoveGuard';
import { Text } from '@/components/common/Text';
import { useHasLargeText, useLinesHeight } from '@/components/layout/largeText';
import { useFollowUp } from '@/components/timers/FollowUpButton';
import { mainMove, MoveButton, SIDE_MOVES } from '@/components/timers/MoveButton';
import { earnsEggs, isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { layout, size, spacing, useSurfaces } from '@/theme';
import { CardFace } from './CardFace';
import { CardOrigin } from './CardOrigin';

interface Props {
  timer: Timer;
  hasEnded: boolean;
}

const MAIN_WIDTH = 80;

/** Each control has a place of its own and every row a fixed height, so nothing on it ever moves. */
export function TimerCard({ timer, hasEnded }: Props) {
  const surfaces = useSurfaces();
  const offer = useStore(app.timers.undo.store, (offers) =>
    offers.find(({ timers }) => timers.some(({ id }) => id === timer.id)),
  );
  const followUp = useFollowUp(timer);
  const isFull = useSaved(({ timers }) => {
    const added = offer ? closedBy(offer, timers).length : Number(followUp?.kind === 'iceBath');
    return hasEnded && !hasRoom(timers, added);
  });
  const ringing = isRinging(timer) && !hasEnded;
  const isStacked = useHasLargeText();
  const height = useLinesHeight(1);
  const cell = { height, width: isStacked ? '50%' : '25%' } as const;

  return (
    <View
      testID={`timer-${timer.id}`}
      style={[surfaces.card, ringing && surfaces.ringing, hasEnded && styles.ended]}
    >
      <View style={styles.top}>
        <CardFace timer={timer} hasEnded={hasEnded} reserved={isStacked ? 0 : MAIN_WIDTH} />
        <MoveGuard movesWith={ringing} style={isStacked ? { height } : styles.beside}>
          {!hasEnded && (
            <MoveButton
              lines={1}
              timer={timer}
              move={mainMove(timer)}
              variant={ringing ? 'filledOnAccent' : 'outlined'}
              style={[layout.fill, styles.move]}
            />
          )}
        </MoveGuard>
      </View>
      <View style={[styles.moves, { height: isStacked ? 2 * height : height }]}>
        <View style={[cell, styles.undo]}>
          {offer && (
            <Button
              lines={1}
              variant={ringing ? 'filledOnAccent' : 'filled'}
              title={t('common.undo')}
              aria-label={`${t('common.undo')} ${timer.label}`}
              disabled={isFull}
              onPress={offer.undo}
              style={[layout.fill, styles.move]}
            />
          )}
        </View>
        {hasEnded ? (
          <Text
            variant={isStacked ? 'barLabel' : 'label'}
            color="textSecondary"
            style={styles.note}
          >
            {isFull ? t('timers.limit') : earnsEggs(timer) && earnedText(1)}
          </Text>
        ) : (
          SIDE_MOVES.map((move) => (
            <MoveButton
              key={move}
              lines={1}
              timer={timer}
              move={move}
              variant={ringing ? 'plainOnAccent' : 'plain'}
              style={[cell, styles.move]}
            />
          ))
        )}
      </View>
      <CardOrigin timer={timer} hasEnded={hasEnded} followUp={followUp} />
    </View>
  );
}

const styles = StyleSheet.create({
  ended: { backgroundColor: 'transparent' },
  top: { marginHorizontal: spacing.ms, marginTop: spacing.sm },
  beside: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: MAIN_WIDTH,
    height: size.largeButton,
  },
  moves: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', margin: spacing.xs },
  undo: { paddingLeft: spacing.sm },
  move: { minHeight: size.target, paddingHorizontal: 0 },
  note: { flex: 1, paddingHorizontal: spacing.ms },
});
