import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/kitchen';
import { alarmText } from '@/application/timers/wording';
import { isRinging, soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openTab, openTimer } from '@/navigation/actions';
import { colors, layout, spacing, withText } from '@/theme';
import { Announced } from '../common/Announced';
import { Text } from '../common/Text';
import { Countdown } from './Countdown';
import { MoveButton } from './MoveButton';
import { TimerLink } from './TimerLink';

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
  if (!timer) return null;

  function open(id: string) {
    onLeave?.();
    if (others.length) openTab('Timers');
    else openTimer(id);
  }

  return (
    <View style={[layout.wrap, styles.bar]}>
      <TimerLink timer={timer} onPress={() => open(timer.id)} style={styles.summary}>
        <Announced variant="label">{alarmText(timer).title}</Announced>
        <View style={[layout.wrap, styles.facts]}>
          <Countdown timer={timer} variant="smallFigure" />
          <Text variant="caption" color="text" style={layout.shrink}>
            {others.length
              ? t('timers.moreRinging', { count: others.length })
              : alarmText(timer).body}
          </Text>
        </View>
      </TimerLink>
      <MoveButton timer={timer} move="stop" look="dark" style={styles.stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.yolk,
  },
  summary: { flexGrow: 9, flexShrink: 1, flexBasis: withText(150), justifyContent: 'center' },
  facts: { alignItems: 'baseline', rowGap: 0 },
  stop: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
