import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/kitchen';
import { alarmText } from '@/application/timers/wording';
import { isRinging, soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { navigation, openTimer } from '@/navigation/actions';
import { colors, layout, size, spacing } from '@/theme';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { useIsCramped } from '../layout/useIsCramped';
import { Countdown } from './Countdown';
import { MoveButton } from './MoveButton';

interface Props {
  /** A timer that the screen shows itself. */
  exceptId?: string;
  onLeave?: () => void;
}

/** Lets the timer that rang first be stopped from wherever the cook is. */
export function RingingBar({ exceptId, onLeave }: Props) {
  const [timer, ...others] = useSaved(
    useShallow(({ timers }) =>
      soonestFirst(timers.filter((each) => isRinging(each) && each.id !== exceptId)),
    ),
  );
  const isCramped = useIsCramped();
  if (!timer) return null;
  const { title, body } = alarmText(timer);
  const more = others.length
    ? t('timers.moreRinging', { count: others.length })
    : !isCramped && body;

  function open(id: string) {
    onLeave?.();
    if (navigation.isReady()) openTimer(id);
  }

  return (
    <View style={[layout.tightRow, styles.bar]}>
      <Tap onPress={() => open(timer.id)} style={styles.summary}>
        <Text variant="label">{title}</Text>
        <View style={[layout.wrap, styles.facts]}>
          <Countdown timer={timer} variant="smallFigure" />
          {more && (
            <Text variant="caption" color="text">
              {more}
            </Text>
          )}
        </View>
      </Tap>
      <MoveButton id={timer.id} label={timer.label} move="stop" look="dark" style={styles.stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.yolk,
  },
  summary: { flex: 1, justifyContent: 'center' },
  facts: { alignItems: 'baseline', rowGap: 0 },
  stop: { minWidth: size.target * 2 },
});
