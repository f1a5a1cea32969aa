import { Platform } from 'react-native';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openTimer } from '@/navigation/actions';
import { Tap, type Props as TapProps } from '../common/Tap';

/**
 * A phone reads a button's contents, time included, on request. In a browser that would be a name
 * that changes every second, so there it has a fixed one.
 */
export const TimerLink = ({ timer, ...props }: Partial<TapProps> & { timer: Timer }) => (
  <Tap
    aria-label={Platform.OS === 'web' ? t('timers.open', { label: timer.label }) : undefined}
    onPress={() => openTimer(timer.id)}
    {...props}
  />
);
