import { StyleSheet, View } from 'react-native';
import { useSaved } from '@/application/app';
import type { FollowUp } from '@/application/timers/followUp';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useHasLargeText, useLinesHeight } from '@/components/layout/largeText';
import { FollowUpButton } from '@/components/timers/FollowUpButton';
import { useAlarmText, useOriginText } from '@/components/timers/useTimerText';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openOrigin } from '@/navigation/actions';
import { layout, spacing } from '@/theme';

interface Props {
  timer: Timer;
  hasEnded: boolean;
  followUp: FollowUp | null;
}

/**
 * The bottom row of a recipe timer's card: a link to the recipe and, after the alarm, the follow-up
 * button.
 */
export function CardOrigin({ timer, hasEnded, followUp }: Props) {
  const origin = useOriginText(timer);
  const { title } = useAlarmText(timer);
  const isChilling = useSaved(
    ({ boiledPots }) =>
      hasEnded &&
      boiledPots.some(({ id, iceBathUntil }) => id === timer.egg?.potId && !iceBathUntil),
  );
  const ringing = isRinging(timer) && !hasEnded;
  const isStacked = useHasLargeText();
  const height = useLinesHeight(2);
  if (!origin) return null;
  const color = ringing ? 'onAccent' : 'textAction';
  return (
    <View style={[!isStacked && layout.tightRow, styles.row]}>
      <Touchable
        aria-label={t('timers.openOrigin', { origin })}
        onPress={() => openOrigin(timer)}
        style={[styles.place, { height }, !isStacked && styles.link]}
      >
        <Text variant="caption" color={color} numberOfLines={2}>
          {`${origin}\u00a0›`}
        </Text>
      </Touchable>
      <View style={[styles.place, { height }, !isStacked && styles.next]}>
        {followUp ? (
          <FollowUpButton followUp={followUp} variant={ringing ? 'outlinedOnAccent' : 'outlined'} />
        ) : (
          <Text variant="label" color={ringing ? 'onAccent' : 'textSecondary'} numberOfLines={2}>
            {isChilling ? t('timers.inIceBath') : ringing && timer.egg && title}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.ms, marginBottom: spacing.sm },
  place: { justifyContent: 'center' },
  link: { flex: 2 },
  next: { flex: 3 },
});
