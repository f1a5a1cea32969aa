import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSaved } from '@/application/app';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { navigation, openTimer } from '@/navigation/actions';
import { fonts, layout, size, spacing } from '@/theme';
import { BarText } from '../common/BarText';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useBarText } from '../layout/largeText';
import { Countdown } from './Countdown';
import { FollowUpButton, useFollowUp } from './FollowUpButton';
import { MoveButton } from './MoveButton';
import { useAlarmText } from './useTimerText';

interface Props extends Pick<ViewProps, 'style'> {
  timer: Timer;
  /** How many others ring and are not in view. */
  more: number;
  /** One low line, with text of one size. */
  inHeader?: boolean;
  onLeave?: () => void;
}

/** Every row has the same height, so that none moves when another is stopped or replaced. */
export function AlarmRow({ timer, more, inHeader, onLeave, style }: Props) {
  const isWide = useWindowDimensions().width >= size.oneRowDock;
  const bar = useBarText();
  // `timer` is as it was when it rang, and may have been stopped or extended since.
  const active = useSaved(({ timers }) => timers.find(({ id }) => id === timer.id));
  const rings = !!active && isRinging(active);
  const { title, body } = useAlarmText(timer);
  const followUp = useFollowUp(timer);
  const isStacked = !inHeader && !isWide;
  const Label = inHeader ? Text : BarText;
  const button = { inBar: true, inHeader, style: layout.fill };
  const height = inHeader ? size.button : bar.twoLines;

  function open() {
    if (!active) return;
    onLeave?.();
    if (navigation.isReady()) openTimer(timer.id);
  }

  return (
    <View style={[!isStacked && layout.tightRow, style]}>
      <Touchable
        onPress={open}
        style={
          isStacked
            ? [layout.tightRow, { height: height - spacing.xs }]
            : [styles.summary, !inHeader && { height: size.header * bar.scale }]
        }
      >
        <Label
          variant="barLabel"
          color="onAccent"
          numberOfLines={inHeader ? 1 : 2}
          style={isStacked && layout.fill}
        >
          {inHeader ? timer.label : title}
        </Label>
        <Label variant="barLabel" color="onAccent" numberOfLines={1}>
          {active ? (
            <Countdown
              timer={active}
              variant="barLabel"
              color="onAccent"
              style={!inHeader && bar.style}
            />
          ) : (
            t('timers.stopped')
          )}
          {more > 0 && t('timers.moreRinging', { count: more })}
        </Label>
      </Touchable>
      <View style={[styles.buttons, { height }]}>
        {followUp && (active ? rings : followUp.kind === 'iceBath') ? (
          <FollowUpButton
            {...button}
            followUp={followUp}
            brief={inHeader}
            variant="outlinedOnAccent"
            onLeave={onLeave}
            style={isStacked ? layout.fill : styles.beside}
          />
        ) : (
          isStacked && (
            <BarText color="onAccent" numberOfLines={2} style={styles.body}>
              {rings && body}
            </BarText>
          )
        )}
        <View style={inHeader ? styles.headerStop : styles.stop}>
          {rings && (
            <MoveButton {...button} lines={1} timer={timer} move="stop" variant="filledOnAccent" />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.xs },
  body: { flex: 1, alignSelf: 'center', fontFamily: fonts.regular },
  beside: { maxWidth: size.sheet / 2 },
  stop: { width: size.target * 2 },
  headerStop: { width: size.header },
});
