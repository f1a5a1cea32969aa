import { useTicking } from '@/application/kitchen';
import { clockText, splitSeconds } from '@/domain/timers/clockText';
import { isRinging, shownSeconds, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { Text, type Props as TextProps } from '../common/Text';

export const useShownSeconds = (timer: Timer) => useTicking((now) => shownSeconds(timer, now));

export const countdownText = (timer: Timer, seconds: number) =>
  `${isRinging(timer) && seconds < 0 ? '+' : ''}${clockText(seconds)}`;

function spokenTime(timer: Timer, shown: number) {
  const parts = splitSeconds(Math.abs(shown));
  const time = (['hours', 'minutes', 'seconds'] as const)
    .filter((unit) => parts[unit] > 0 || (unit === 'seconds' && shown === 0))
    .map((unit) => t(`timers.spoken.${unit}`, { count: parts[unit] }))
    .join(' ');
  return t(`timers.spoken.${isRinging(timer) ? 'over' : 'left'}`, { time });
}

/** The timer role is read on request, not at each second. */
export function Countdown({ timer, ...props }: TextProps & { timer: Timer }) {
  const seconds = useShownSeconds(timer);
  return (
    <Text role="timer" aria-label={spokenTime(timer, seconds)} {...props}>
      {countdownText(timer, seconds)}
    </Text>
  );
}
