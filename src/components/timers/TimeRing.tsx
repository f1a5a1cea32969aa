import type { Timer } from '@/domain/timers/timer';
import { colors, type Color } from '@/theme';
import { useShownSeconds } from './Countdown';
import { Circle, Svg } from './svg';

interface Props {
  timer: Timer;
  size: number;
  thickness: number;
  track?: Color;
}

/** The share of the run that is left, clockwise from the top. */
export function TimeRing({ timer, size, thickness, track = 'hairline' }: Props) {
  const left = Math.max(0, useShownSeconds(timer)) / timer.runSec;
  const r = (size - thickness) / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, strokeWidth: thickness, fill: 'none' };
  return (
    <Svg aria-hidden width={size} height={size} style={UNSHRINKING}>
      <Circle {...circle} stroke={colors[track]} />
      {left > 0 && (
        <Circle
          {...circle}
          stroke={timer.state === 'paused' ? colors.outline : colors.yolk}
          strokeLinecap="round"
          transform={`rotate(-90 ${size / 2} ${size / 2})`}
          strokeDasharray={`${length * left} ${length}`}
        />
      )}
    </Svg>
  );
}

const UNSHRINKING = { flexShrink: 0 };
