import { shownSeconds, type Timer } from '@/domain/timers/timer';
import { useColors, type SurfaceColor } from '@/theme';
import { Circle, Svg } from './svg';
import { useTicking } from './useTicking';

interface Props {
  timer: Timer;
  size: number;
  thickness: number;
  track?: SurfaceColor;
}

/** The share of the run that is left, clockwise from the top. */
export function TimeRing({ timer, size, thickness, track = 'track' }: Props) {
  const colors = useColors();
  const r = (size - thickness) / 2;
  const length = 2 * Math.PI * r;
  // In whole points, so that a small ring on a long timer is seldom redrawn.
  const left = useTicking((now) =>
    Math.ceil((length * Math.max(0, shownSeconds(timer, now))) / timer.runSec),
  );
  const circle = { cx: size / 2, cy: size / 2, r, strokeWidth: thickness, fill: 'none' };
  return (
    <Svg aria-hidden width={size} height={size} style={UNSHRINKING}>
      <Circle {...circle} stroke={colors[track]} />
      {left > 0 && (
        <Circle
          {...circle}
          stroke={timer.state === 'paused' ? colors.outline : colors.accent}
          strokeLinecap="round"
          transform={`rotate(-90 ${size / 2} ${size / 2})`}
          strokeDasharray={`${left} ${length}`}
        />
      )}
    </Svg>
  );
}

const UNSHRINKING = { flexShrink: 0 };
