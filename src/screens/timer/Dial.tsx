import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSaved } from '@/application/app';
import { choiceText } from '@/application/timers/wording';
import { HeroCard } from '@/components/common/HeroCard';
import { Text } from '@/components/common/Text';
import { useLinesHeight } from '@/components/layout/largeText';
import { Countdown, useCountdownLength } from '@/components/timers/Countdown';
import { TimeRing } from '@/components/timers/TimeRing';
import { useAlarmText } from '@/components/timers/useTimerText';
import { clockText } from '@/domain/timers/clockText';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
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
        numberOfLines={1}
        timer={timer}
        variant="display"
        color={ringing ? 'onAccent' : 'onPrimary'}
        style={{ fontSize, lineHeight: fontSize * 1.15, marginBottom: timer.egg ? size * 0.08 : 0 }}
      />
    </View>
  );
}

/** Two lines high whatever it says, so that nothing under it moves at the alarm. */
function Caption({ timer }: { timer: Timer }) {
  const measures = useSaved(({ settings }) => settings.measures);
  const height = useLinesHeight(2);
  const { egg, label } = timer;
  const { title, body } = useAlarmText(timer);
  const runningText = egg
    ? choiceText(egg, measures)
    : t('timers.setFor', { time: clockText(timer.durationSec) });
  const ringing = isRinging(timer);
  return (
    <View style={[layout.centred, { height }]}>
      <Text
        variant="label"
        color={ringing ? 'onAccent' : 'onPrimary'}
        numberOfLines={2}
        style={layout.centredText}
      >
        {!ringing ? runningText : egg && title !== label ? title : body}
      </Text>
    </View>
  );
}

export function Dial({ timer }: { timer: Timer }) {
  const styles = useStyles();
  const Card = isRinging(timer) ? View : HeroCard;
  return (
    <Card style={[styles.card, isRinging(timer) && styles.ringing]}>
      <Face timer={timer} />
      <Caption timer={timer} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { alignItems: 'center', padding: spacing.md, paddingBottom: spacing.xs },
  ringing: { backgroundColor: colors.accent, borderRadius: radius.hero },
}));
