import { Platform } from 'react-native';
import { clockText, splitSeconds } from '@/domain/timers/clockText';
import { isRinging, shownSeconds, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { Text, type Props as TextProps } from '../common/Text';
import { useTicking } from './useTicking';

export const countdownText = (timer: Timer, seconds: number) =>
  `${isRinging(timer) && seconds < 0 ? '+' : ''}${clockText(seconds)}`;

export const useCountdownLength = (timer: Timer) =>
  useTicking((now) => countdownText(timer, shownSeconds(timer, now)).length);

function spokenTime(timer: Timer, shown: number) {
  const parts = splitSeconds(Math.abs(shown));
  const time = (['hours', 'minutes', 'seconds'] as const)
    .filter((unit) => parts[unit] > 0 || (unit === 'seconds' && shown === 0))
    .map((unit) => t(`timers.spoken.${unit}`, { count: parts[unit] }))
    .join(' ');
  return t(`timers.spoken.${isRinging(timer) ? 'over' : 'left'}`, { time });
}

interface Props extends TextProps {
  timer: Timer;
  /** Set where it is not inside a button. */
  standsAlone?: boolean;
}

/** The timer role is read on request, not at each second. */
export function Countdown({ timer, standsAlone, ...props }: Props) {
  const seconds = useTicking((now) => shownSeconds(timer, now));
  // A browser would make the label part of its button's name, and speak each change of it.
  const isLabelled = standsAlone || Platform.OS !== 'web';
  return (
    <Text role="timer" aria-label={isLabelled ? spokenTime(timer, seconds) : undefined} {...props}>
      {countdownText(timer, seconds)}
    </Text>
  );
}
