import { StyleSheet, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { Dock } from '@/components/layout/Dock';
import { mainMove, MoveButton, SIDE_MOVES } from '@/components/timers/MoveButton';
import { potOf } from '@/domain/timers/follow';
import type { Timer } from '@/domain/timers/timer';
import { goBack } from '@/navigation/actions';
import { layout, size, spacing } from '@/theme';
import { endingOf } from './Finished';

const LOOKS = {
  pause: { icon: 'pause' },
  resume: { icon: 'play' },
  stop: { variant: 'accent' },
} as const;

export function SideMoves({ timer }: { timer: Timer }) {
  function leaveIfOver() {
    const rest = potOf(kitchen.saved.getState().timers, timer);
    if (rest.length === 0 && endingOf(timer) !== 'pot') goBack();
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

export function TimerDock({ timer, withSideMoves }: { timer: Timer; withSideMoves: boolean }) {
  const move = mainMove(timer);
  return (
    <Dock details={withSideMoves && <SideMoves timer={timer} />}>
      <MoveButton large timer={timer} move={move} grow={1} {...LOOKS[move]} style={styles.main} />
    </Dock>
  );
}

const styles = StyleSheet.create({
  side: { paddingHorizontal: spacing.sm },
  main: { minHeight: size.hugeButton },
});
