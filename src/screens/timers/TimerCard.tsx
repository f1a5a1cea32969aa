import { StyleSheet, View } from 'react-native';
import { alarmText, originText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Picture } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { Countdown, useCountdownLength } from '@/components/timers/Countdown';
import { mainMove, MoveButton, SIDE_MOVES } from '@/components/timers/MoveButton';
import { TimeRing } from '@/components/timers/TimeRing';
import { findDoneness } from '@/content/doneness';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openOrigin, openTimer } from '@/navigation/actions';
import { fontScaled, layout, size, spacing, typography, useSurfaces } from '@/theme';

const RING_SIZE = 52;
const YOLK_SIZE = 38;
/** Up to "+9:59" or "59:59". A longer time is set smaller, on a line of the same height. */
const LONGEST_LARGE = 5;
/** With large text a longer label would push Stop off a small screen. */
const MOST_LABEL_LINES = 3;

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

/** Every button keeps its place from ringing to running, so that a second tap finds it again. */
export function TimerCard({ timer }: { timer: Timer }) {
  const surfaces = useSurfaces();
  const isCramped = useIsCramped();
  const isLong = useCountdownLength(timer) > LONGEST_LARGE;
  const ringing = isRinging(timer);
  const color = ringing ? 'onAccent' : undefined;
  const plain = ringing ? 'plainOnAccent' : 'plain';
  const origin = originText(timer);
  const alarm = alarmText(timer);

  return (
    <View style={[surfaces.card, styles.card, ringing && surfaces.ringing]}>
      <View style={[styles.top, !isCramped && styles.beside]}>
        <Touchable onPress={() => openTimer(timer.id)} style={[layout.row, styles.summary]}>
          <Mark timer={timer} />
          <View style={layout.fill}>
            <Text variant="label" color={color} numberOfLines={MOST_LABEL_LINES}>
              {timer.label}
            </Text>
            <Countdown
              timer={timer}
              variant="countdown"
              color={color}
              style={isLong && styles.long}
            />
            {origin && (
              <Text variant="caption" color={color}>
                {origin}
              </Text>
            )}
          </View>
        </Touchable>
        <MoveButton
          large
          timer={timer}
          move={mainMove(timer)}
          variant={ringing ? 'filledOnAccent' : 'outlined'}
          style={styles.main}
        />
      </View>
      <View style={styles.moves}>
        {SIDE_MOVES.map((move) => (
          <MoveButton key={move} timer={timer} move={move} variant={plain} grow={1} />
        ))}
        {origin && (
          <Button
            variant={plain}
            grow={1}
            title={t('timers.recipe')}
            aria-label={t('timers.openOrigin', { origin })}
            onPress={() => openOrigin(timer)}
          />
        )}
      </View>
      {ringing && (timer.egg || timer.step) && (
        <Text variant="label" color="onAccent" style={styles.alarm}>
          {timer.step || alarm.title === timer.label ? alarm.body : alarm.title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xxs },
  top: { gap: spacing.sm, paddingHorizontal: spacing.ms, paddingTop: spacing.ms },
  beside: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1 },
  mark: { width: RING_SIZE, height: RING_SIZE },
  yolk: { width: YOLK_SIZE, height: YOLK_SIZE },
  long: { fontSize: typography.display.fontSize },
  main: { minWidth: fontScaled(84), paddingHorizontal: spacing.xs },
  moves: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs },
  alarm: { paddingHorizontal: spacing.ms, paddingBottom: spacing.ms, textAlign: 'center' },
});
