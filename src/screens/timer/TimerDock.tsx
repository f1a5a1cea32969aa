import { StyleSheet, View } from 'react-native';
import { app } from '@/application/app';
import { MoveGuard } from '@/components/common/MoveGuard';
import { useHasLargeText } from '@/components/layout/largeText';
import { FollowUpButton, useFollowUp } from '@/components/timers/FollowUpButton';
import { MoveButton, SIDE_MOVES } from '@/components/timers/MoveButton';
import { potOf } from '@/domain/boil/pot';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { goBack, showStarted } from '@/navigation/actions';
import { spacing } from '@/theme';
import { ReadyAt } from './ReadyAt';
import { dockStyles, TwoRowDock } from './TwoRowDock';

export function Moves({ timer }: { timer: Timer }) {
  const style = useHasLargeText() ? styles.half : styles.quarter;

  /**
   * Goes back after Close, unless the pot has eggs left, or a boiled egg to show the finished view
   * for.
   */
  function leaveIfOver() {
    const { timers, boiledPots } = app.saved.getState();
    const hasBoiled = boiledPots.some(({ id }) => id === timer.egg?.potId);
    if (potOf(timers, timer).length === 0 && !hasBoiled) goBack();
  }

  return (
    <View style={styles.moves}>
      <MoveButton
        timer={timer}
        move={timer.state === 'paused' ? 'resume' : 'pause'}
        disabled={isRinging(timer)}
        style={style}
      />
      {SIDE_MOVES.map((move) => (
        <MoveButton
          key={move}
          timer={timer}
          move={move}
          variant="outlined"
          afterMove={move === 'close' ? leaveIfOver : undefined}
          style={style}
        />
      ))}
    </View>
  );
}

/**
 * The lower row has a button only while the timer rings. Start, Stop and Ice bath all lie there, so
 * a second tap on any of them cannot pause the timer that comes next.
 */
export function TimerDock({ timer }: { timer: Timer }) {
  const followUp = useFollowUp(timer);
  const ringing = isRinging(timer);
  return (
    <TwoRowDock upper={<Moves timer={timer} />}>
      <MoveGuard movesWith={ringing && timer.id} style={dockStyles.row}>
        {followUp && (
          <FollowUpButton
            inBar
            followUp={followUp}
            variant="outlined"
            onStarted={showStarted}
            style={dockStyles.followUp}
          />
        )}
        {ringing ? (
          <MoveButton
            large
            lines={1}
            timer={timer}
            move="stop"
            variant="accent"
            style={dockStyles.main}
          />
        ) : (
          <ReadyAt timer={timer} />
        )}
      </MoveGuard>
    </TwoRowDock>
  );
}

const styles = StyleSheet.create({
  moves: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  quarter: { flex: 1, paddingHorizontal: 0 },
  half: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 0 },
});
