import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { endedText } from '@/application/timers/wording';
import { Icon } from '@/components/common/Icon';
import { Picture } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Countdown, useCountdownLength } from '@/components/timers/Countdown';
import { TimeRing } from '@/components/timers/TimeRing';
import { findDoneness } from '@/content/doneness';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { openTimer } from '@/navigation/actions';
import { layout, size, spacing } from '@/theme';

const RING_SIZE = 44;
const YOLK_SIZE = 32;
const COUNTDOWN_SIZE = 44;
/** The width of a countdown's character, for each point of its size. */
const DIGIT_WIDTH = 0.58;

function Mark({ timer }: { timer: Timer }) {
  const yolk = timer.egg && findDoneness(timer.egg.level);
  const ringing = isRinging(timer);
  return (
    <View style={[layout.centred, styles.mark]}>
      <View style={StyleSheet.absoluteFill}>
        <TimeRing
          timer={timer}
          size={RING_SIZE}
          thickness={4}
          track={ringing ? 'buttonOnAccent' : 'track'}
        />
      </View>
      {timer.state === 'paused' ? (
        <Icon name="pause" size={size.largeIcon} />
      ) : yolk ? (
        <Picture imageKey={yolk.imageKey} style={styles.yolk} />
      ) : (
        ringing && <Icon name="alarm" color="onAccent" size={size.largeIcon} />
      )}
    </View>
  );
}

interface Props {
  timer: Timer;
  hasEnded: boolean;
  /** The width beside the countdown that a button takes. */
  reserved: number;
}

/** A card's label and countdown, which lead to the timer's own screen. */
export function CardFace({ timer, hasEnded, reserved }: Props) {
  const cardWidth = Math.min(useWindowDimensions().width, size.column) - 2 * spacing.lg;
  const room = cardWidth - 2 * spacing.ms - RING_SIZE - 2 * spacing.sm - reserved;
  const length = useCountdownLength(timer);
  const fontSize = Math.min(COUNTDOWN_SIZE, Math.floor(room / length / DIGIT_WIDTH));
  const color = hasEnded ? 'textSecondary' : isRinging(timer) ? 'onAccent' : 'text';
  const label = (
    <Text variant="label" color={color} numberOfLines={1}>
      {timer.label}
    </Text>
  );

  if (hasEnded) {
    return (
      <View>
        {label}
        <View style={[layout.tightRow, styles.time]}>
          <Icon name="checkmark-circle" color={color} size={RING_SIZE} />
          <Text variant="display" color={color}>
            {endedText(timer)}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <Touchable onPress={() => openTimer(timer.id)}>
      {label}
      <View style={[layout.tightRow, styles.time]}>
        <Mark timer={timer} />
        <Countdown
          timer={timer}
          variant="countdown"
          color={color}
          numberOfLines={1}
          style={{ fontSize }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  time: { height: size.largeButton, marginTop: spacing.xxs },
  mark: { width: RING_SIZE, height: RING_SIZE },
  yolk: { width: YOLK_SIZE, height: YOLK_SIZE },
});
