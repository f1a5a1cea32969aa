import { StyleSheet, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { MoveGuard } from '@/components/common/MoveGuard';
import { Dock } from '@/components/layout/Dock';
import { FollowUpButton, useFollowUp } from '@/components/timers/FollowUpButton';
import { MoveButton, SIDE_MOVES } from '@/components/timers/MoveButton';
import { potOf } from '@/domain/boil/pot';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { goBack, showStarted } from '@/navigation/actions';
import { layout, size, spacing } from '@/theme';
import { ReadyAt } from './ReadyAt';

export function SideMoves({ timer }: { timer: Timer }) {
  /** A pot that has given an egg ends on its finished screen. */
  function leaveIfOver() {
    const { timers, boiledPots } = kitchen.saved.getState();
    const hasBoiled = boiledPots.some(({ id }) => id === timer.egg?.potId);
    if (potOf(timers, timer).length === 0 && !hasBoiled) goBack();
  }
  return (
    <View style={layout.wrap}>
      {SIDE_MOVES.map((move) => (
        <MoveButton
          key={move}
          timer={timer}
          move={move}
          variant="outlined"
          grow={1}
          afterMove={move === 'close' ? leaveIfOver : undefined}
          style={styles.side}
        />
      ))}
    </View>
  );
}

/** Pause and Stop never share a place, so a second Stop cannot pause the pot's next egg. */
export function TimerDock({ timer, isBare }: { timer: Timer; isBare: boolean }) {
  const followUp = useFollowUp(timer);
  const ringing = isRinging(timer);
  const isPaused = timer.state === 'paused';
  const look = { large: true, inBar: isBare, style: dockStyles.half };
  return (
    <Dock details={!isBare && <SideMoves timer={timer} />}>
      <MoveGuard movesWith={ringing && timer.id} style={dockStyles.row}>
        {followUp ? (
          <FollowUpButton
            {...look}
            inBar
            followUp={followUp}
            variant="outlined"
            onStarted={showStarted}
          />
        ) : (
          <MoveButton
            {...look}
            lines={1}
            timer={timer}
            move={isPaused ? 'resume' : 'pause'}
            icon={isPaused ? 'play' : 'pause'}
            disabled={ringing}
          />
        )}
        {ringing ? (
          <MoveButton {...look} lines={1} timer={timer} move="stop" variant="accent" />
        ) : (
          <View style={[dockStyles.half, layout.centred]}>
            <ReadyAt timer={timer} />
          </View>
        )}
      </MoveGuard>
    </Dock>
  );
}

export const dockStyles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm, height: size.hugeButton },
  half: { flex: 1, paddingHorizontal: spacing.sm },
});

const styles = StyleSheet.create({ side: { paddingHorizontal: spacing.sm } });
