import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { kitchen, useTicking } from '@/application/kitchen';
import { alarmText } from '@/application/timers/wording';
import { HeroCard } from '@/components/common/HeroCard';
import { Text } from '@/components/common/Text';
import { Countdown, useCountdownLength } from '@/components/timers/Countdown';
import { TimeRing } from '@/components/timers/TimeRing';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { timeOfDayText } from '@/i18n/timeOfDay';
import { layout, makeStyles, radius, size as sizes, spacing } from '@/theme';
import { YolkPreview } from './YolkPreview';

const RING_THICKNESS = 10;
/** Keeps the whole dial above the buttons on a short phone. */
const DIAL_SHARE_OF_HEIGHT = 0.36;

function Face({ timer }: { timer: Timer }) {
  const { width, height } = useWindowDimensions();
  const room = Math.min(width, sizes.column) - 2 * (spacing.lg + spacing.md);
  const size = Math.min(room, height * DIAL_SHARE_OF_HEIGHT);
  const length = useCountdownLength(timer);
  // As large as fits inside the ring, which is larger than any text setting would make it.
  const fontSize = Math.round(
    size * Math.min(timer.egg ? 0.27 : 0.32, (timer.egg ? 1.15 : 1.3) / length),
  );
  const ringing = isRinging(timer);

  return (
    <View style={[layout.centred, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <TimeRing
          timer={timer}
          size={size}
          thickness={RING_THICKNESS}
          track={ringing ? 'buttonOnAccent' : 'trackOnHero'}
        />
      </View>
      {timer.egg && <YolkPreview timer={timer} egg={timer.egg} size={size * 0.34} />}
      <Countdown
        standsAlone
        timer={timer}
        variant="display"
        color={ringing ? 'onAccent' : 'onPrimary'}
        style={{ fontSize, lineHeight: fontSize * 1.15, marginBottom: timer.egg ? size * 0.08 : 0 }}
      />
    </View>
  );
}

function Status({ timer: { endsAt, egg } }: { timer: Timer }) {
  // Worked out at each tick, because the time zone can change under a running timer.
  const when = useTicking((now) =>
    endsAt
      ? t(isSameDay(endsAt, now) ? 'timers.readyAt' : 'timers.readyTomorrow', {
          time: timeOfDayText(endsAt, kitchen.uses24HourClock()),
        })
      : t('timers.paused'),
  );
  return (
    <View>
      <Text variant="largeLabel" color="onPrimary" style={layout.centredText}>
        {when}
      </Text>
      {egg && (
        <Text variant="caption" color="onPrimary" style={layout.centredText}>
          {t(`boil.conditions.${egg.start}`, { size: egg.size })}
        </Text>
      )}
    </View>
  );
}

export function Dial({ timer }: { timer: Timer }) {
  const styles = useStyles();
  if (!isRinging(timer)) {
    return (
      <HeroCard style={styles.card}>
        <Face timer={timer} />
        <Status timer={timer} />
      </HeroCard>
    );
  }
  const { title, body } = alarmText(timer);
  return (
    <View style={[styles.card, styles.ringing]}>
      <Face timer={timer} />
      <Text variant="largeLabel" color="onAccent" style={layout.centredText}>
        {title === timer.label ? body : `${title}\n${body}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { alignItems: 'center', gap: spacing.ms, padding: spacing.md },
  ringing: { backgroundColor: colors.accent, borderRadius: radius.hero },
}));
