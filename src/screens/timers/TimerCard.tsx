import { View } from 'react-native';
import { alarmText, originText } from '@/application/timers/wording';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import { Countdown } from '@/components/timers/Countdown';
import { mainMove, MoveButton } from '@/components/timers/MoveButton';
import { TimeRing } from '@/components/timers/TimeRing';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openOrigin, openTimer } from '@/navigation/actions';
import { fontScaled, layout, makeStyles, spacing, useSurfaces } from '@/theme';

const RING_SIZE = 36;

function Summary({ timer }: { timer: Timer }) {
  const styles = useStyles();
  const ringing = isRinging(timer);
  const color = ringing ? 'onAccent' : 'text';
  const alarm = ringing ? alarmText(timer) : null;
  return (
    <Touchable
      onPress={() => openTimer(timer.id)}
      style={[layout.row, !timer.recipeId && styles.alone]}
    >
      {ringing ? (
        <Icon name="alarm" color="onAccent" size={RING_SIZE} />
      ) : (
        <TimeRing timer={timer} size={RING_SIZE} thickness={6} />
      )}
      <View style={[layout.fill, layout.wrap, styles.facts]}>
        <View style={styles.text}>
          <Text variant="label" color={color}>
            {alarm?.title ?? timer.label}
          </Text>
          {alarm && timer.egg && (
            <Text variant="caption" color="onAccent">
              {alarm.body}
            </Text>
          )}
          {timer.state === 'paused' && <Text variant="caption">{t('timers.paused')}</Text>}
        </View>
        <Countdown timer={timer} variant="display" color={color} />
      </View>
    </Touchable>
  );
}

function OriginLink({ timer }: { timer: Timer }) {
  const styles = useStyles();
  const origin = originText(timer);
  if (!origin) return null;
  const color = isRinging(timer) ? 'onAccent' : 'textSecondary';

  return (
    <Touchable
      aria-label={t('timers.openOrigin', { origin })}
      onPress={() => openOrigin(timer)}
      style={styles.origin}
    >
      <Text variant="caption" color={color} style={layout.shrink}>
        {origin}
      </Text>
      <Icon name="chevron-forward" color={color} size={spacing.md} />
    </Touchable>
  );
}

export function TimerCard({ timer }: { timer: Timer }) {
  const surfaces = useSurfaces();
  const styles = useStyles();
  const ringing = isRinging(timer);
  const target = { id: timer.id, label: timer.label };
  const variant = ringing ? 'plainOnAccent' : 'plain';
  return (
    <View style={[surfaces.card, styles.card, ringing && surfaces.ringing]}>
      <Summary timer={timer} />
      <OriginLink timer={timer} />
      {ringing && (
        <MoveButton large {...target} move="stop" variant="filledOnAccent" style={styles.stop} />
      )}
      <View style={[layout.wrap, styles.moves, !ringing && styles.divided]}>
        {!ringing && <MoveButton {...target} move={mainMove(timer)} variant={variant} grow={1} />}
        <MoveButton {...target} move="extend" variant={variant} grow={1} />
        <MoveButton {...target} move="restart" variant={variant} grow={1} />
        <MoveButton {...target} move="close" variant={variant} grow={1} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingHorizontal: spacing.md, paddingTop: spacing.ms },
  alone: { marginBottom: spacing.sm },
  facts: { alignItems: 'center', rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(90) },
  origin: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    maxWidth: '80%',
    marginLeft: RING_SIZE + spacing.ms,
  },
  stop: { marginTop: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  moves: {
    gap: 0,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
}));
