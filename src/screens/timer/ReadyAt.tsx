import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';
import { app } from '@/application/app';
import { Text } from '@/components/common/Text';
import { useTicking } from '@/components/timers/useTicking';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { timeOfDayText } from '@/i18n/timeOfDay';
import { layout, makeStyles, radius } from '@/theme';

export function ReadyAt({ timer: { endsAt } }: { timer: Timer }) {
  const styles = useStyles();
  // Worked out at each tick, because the time zone can change under a running timer.
  const when = useTicking((now) =>
    endsAt
      ? t(isSameDay(endsAt, now) ? 'timers.readyAt' : 'timers.readyTomorrow', {
          time: timeOfDayText(endsAt, app.uses24HourClock()).replace(' ', '\u00a0'),
        })
      : t('timers.paused'),
  );
  return (
    <View style={[layout.fill, layout.centred, styles.place]}>
      <Text variant="bar" style={layout.centredText}>
        {when}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { backgroundColor: colors.background, borderRadius: radius.control },
}));
