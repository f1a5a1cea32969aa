import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { earnedText } from '@/application/timers/wording';
import { Text } from '@/components/common/Text';
import { FollowUpButton } from '@/components/timers/FollowUpButton';
import { TasteQuestion } from '@/components/timers/TasteQuestion';
import { useIceBathOffer } from '@/components/timers/useIceBathOffer';
import { isOver, type BoiledPot } from '@/domain/boil/boiledPot';
import { fontScaled, layout, size, spacing } from '@/theme';

/** The last pot that is over, while it has something to offer or ask, and then until the cook leaves. */
export function useFinishedPot() {
  const pot = useSaved(({ boiledPots, timers }) =>
    boiledPots.findLast((each) => isOver(each, timers)),
  );
  const hasIceBath = !!useIceBathOffer(pot);
  const isFocused = useIsFocused();
  const [shownId, setShownId] = useState<string>();
  const isShown = hasIceBath || !!pot?.toRate || (isFocused && pot?.id === shownId);
  const shown = isShown ? pot : undefined;
  if (shown?.id !== shownId) setShownId(shown?.id);
  return shown;
}

export function AfterPot({ pot, style }: { pot: BoiledPot } & Pick<ViewProps, 'style'>) {
  const iceBath = useIceBathOffer(pot);
  return (
    <View style={[styles.panel, style]}>
      <View style={[layout.wrap, styles.top]}>
        <Text variant="label" style={styles.earned}>
          {earnedText(pot.eggCount)}
        </Text>
        {iceBath && <FollowUpButton followUp={iceBath} />}
      </View>
      <TasteQuestion pot={pot} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
  },
  top: { alignItems: 'center', minHeight: size.button },
  earned: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(80) },
});
