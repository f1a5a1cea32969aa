import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { navigation, openTimer } from '@/navigation/actions';
import { layout, size, spacing } from '@/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Countdown } from './Countdown';
import { FollowUpButton, useFollowUp } from './FollowUpButton';
import { MoveButton } from './MoveButton';
import { useAlarmText } from './useTimerText';

interface Props extends Pick<ViewProps, 'style'> {
  timer: Timer;
  /** How many others ring and have no row. */
  more: number;
  /** One low line, for the top bar. */
  brief?: boolean;
  onLeave?: () => void;
}

/** Its height is fixed, so that it holds the other rows still whatever becomes of its timer. */
export function AlarmRow({ timer, more, brief, onLeave, style }: Props) {
  const isWide = useWindowDimensions().width >= size.oneRowDock;
  const rings = useSaved(({ timers }) =>
    timers.some((each) => each.id === timer.id && isRinging(each)),
  );
  const { title } = useAlarmText(timer);
  const followUp = useFollowUp(timer);
  // The words of a next step need a line to themselves.
  const isStacked = !!timer.stop && !brief && !isWide;

  function open() {
    if (!rings) return;
    onLeave?.();
    if (navigation.isReady()) openTimer(timer.id);
  }

  return (
    <View style={[!isStacked && layout.tightRow, style]}>
      <Touchable
        onPress={open}
        style={isStacked ? layout.tightRow : [styles.summary, !brief && styles.tall]}
      >
        <Text
          variant="barLabel"
          color="onAccent"
          numberOfLines={brief ? 1 : 2}
          style={isStacked && layout.fill}
        >
          {brief ? timer.label : title}
        </Text>
        <Text variant="barLabel" color="onAccent" numberOfLines={1}>
          {rings ? (
            <Countdown timer={timer} variant="barLabel" color="onAccent" />
          ) : (
            t('timers.stopped')
          )}
          {more > 0 && t('timers.moreRinging', { count: more })}
        </Text>
      </Touchable>
      <View style={[layout.tightRow, styles.buttons]}>
        {followUp && (rings || followUp.kind === 'iceBath') && (
          <FollowUpButton
            inBar
            followUp={followUp}
            brief={brief || followUp.kind === 'iceBath'}
            variant="outlinedOnAccent"
            onLeave={onLeave}
            style={isStacked ? layout.fill : styles.beside}
          />
        )}
        <View style={brief ? styles.briefStop : styles.stop}>
          {rings && (
            <MoveButton inBar lines={1} timer={timer} move="stop" variant="filledOnAccent" />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center' },
  tall: { height: size.header },
  buttons: { height: size.button, justifyContent: 'flex-end', gap: spacing.xs },
  beside: { maxWidth: size.sheet / 2 },
  stop: { width: size.target * 2 },
  briefStop: { width: size.header },
});
