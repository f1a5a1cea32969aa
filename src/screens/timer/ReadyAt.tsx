import { isSameDay } from 'date-fns/isSameDay';
import { kitchen, useTicking } from '@/application/kitchen';
import { Text } from '@/components/common/Text';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { timeOfDayText } from '@/i18n/timeOfDay';
import { layout } from '@/theme';

export function ReadyAt({ timer: { endsAt } }: { timer: Timer }) {
  // Worked out at each tick, because the time zone can change under a running timer.
  const when = useTicking((now) =>
    endsAt
      ? t(isSameDay(endsAt, now) ? 'timers.readyAt' : 'timers.readyTomorrow', {
          time: timeOfDayText(endsAt, kitchen.uses24HourClock()).replace(' ', '\u00a0'),
        })
      : t('timers.paused'),
  );
  return (
    <Text variant="barLabel" style={layout.centredText}>
      {when}
    </Text>
  );
}
