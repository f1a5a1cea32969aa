import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { alarmText, originText } from '@/application/timers/wording';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Text } from '@/components/common/Text';
import { Countdown } from '@/components/timers/Countdown';
import { mainMove, MoveButton } from '@/components/timers/MoveButton';
import { TimeRing } from '@/components/timers/TimeRing';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openOrigin, openTimer } from '@/navigation/actions';
import { colors, layout, spacing, withText } from '@/theme';

const RING_SIZE = 36;

function Summary({ timer }: { timer: Timer }) {
  const ringing = isRinging(timer);
  const alarm = ringing ? alarmText(timer) : null;
  return (
    <Tap onPress={() => openTimer(timer.id)} style={[layout.row, !timer.recipeId && styles.alone]}>
      {ringing ? (
        <Icon name="alarm" color="text" size={RING_SIZE} />
      ) : (
        <TimeRing timer={timer} size={RING_SIZE} thickness={6} />
      )}
      <View style={[layout.fill, layout.wrap, styles.facts]}>
        <View style={styles.words}>
          <Text variant="label">{alarm?.title ?? timer.label}</Text>
          {alarm && timer.egg && (
            <Text variant="caption" color="text">
              {alarm.body}
            </Text>
          )}
          {timer.state === 'paused' && <Text variant="caption">{t('timers.paused')}</Text>}
        </View>
        <Countdown timer={timer} variant="display" />
      </View>
    </Tap>
  );
}

function OriginLink({ timer }: { timer: Timer }) {
  const origin = originText(timer);
  if (!origin) return null;
  const color = isRinging(timer) ? 'text' : 'secondary';

  return (
    <Tap
      aria-label={t('timers.openOrigin', { origin })}
      onPress={() => openOrigin(timer)}
      style={styles.origin}
    >
      <Text variant="caption" color={color} style={layout.shrink}>
        {origin}
      </Text>
      <Icon name="chevron-forward" color={color} size={spacing.md} />
    </Tap>
  );
}

export const TimerCard = memo(function TimerCard({ timer }: { timer: Timer }) {
  const ringing = isRinging(timer);
  const target = { id: timer.id, label: timer.label };
  const look = ringing ? 'plainOnYolk' : 'plain';
  return (
    <View style={[layout.card, styles.card, ringing && styles.ringing]}>
      <Summary timer={timer} />
      <OriginLink timer={timer} />
      {ringing && <MoveButton large {...target} move="stop" look="dark" style={styles.stop} />}
      <View style={[layout.wrap, styles.moves, !ringing && styles.divided]}>
        {!ringing && <MoveButton {...target} move={mainMove(timer)} look={look} grow={1} />}
        <MoveButton {...target} move="extend" look={look} grow={1} />
        <MoveButton {...target} move="restart" look={look} grow={1} />
        <MoveButton {...target} move="close" look={look} grow={1} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingTop: spacing.ms },
  ringing: { backgroundColor: colors.yolk, borderColor: colors.yolk },
  alone: { marginBottom: spacing.sm },
  facts: { alignItems: 'center', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: withText(90) },
  origin: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    maxWidth: '80%',
    marginLeft: RING_SIZE + spacing.ms,
  },
  stop: { marginTop: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  moves: {
    gap: 0,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
});
