import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { HOLD_MS } from '@/components/common/useSteadyKeys';
import { Dock } from '@/components/layout/Dock';
import { mainMove, MoveButton, SIDE_MOVES } from '@/components/timers/MoveButton';
import type { Timer } from '@/domain/timers/timer';
import { size, spacing } from '@/theme';

const ICONS = { pause: 'pause', resume: 'play', stop: undefined } as const;

interface Props {
  timer: Timer;
  afterClose: () => void;
}

export function TimerDock({ timer, afterClose }: Props) {
  // The pot's next egg takes these same buttons, and must not get the second half of a double tap.
  const [settledId, setSettledId] = useState(timer.id);
  useEffect(() => {
    if (settledId === timer.id) return;
    const timeout = setTimeout(() => setSettledId(timer.id), HOLD_MS);
    return () => clearTimeout(timeout);
  }, [settledId, timer.id]);

  const common = { timer, disabled: settledId !== timer.id };
  const move = mainMove(timer);
  return (
    <Dock>
      {SIDE_MOVES.map((each) => (
        <MoveButton
          {...common}
          key={each}
          move={each}
          variant="outlined"
          grow={1}
          afterMove={each === 'close' ? afterClose : undefined}
          style={styles.side}
        />
      ))}
      <MoveButton {...common} large move={move} icon={ICONS[move]} style={styles.main} />
    </Dock>
  );
}

const styles = StyleSheet.create({
  side: { paddingHorizontal: spacing.sm },
  main: { width: '100%', minHeight: size.hugeButton },
});
