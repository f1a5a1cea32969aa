import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSaved } from '@/application/app';
import { earnedText } from '@/application/timers/wording';
import { Text } from '@/components/common/Text';
import { useHasLargeText, useLinesHeight } from '@/components/layout/largeText';
import { FollowUpButton } from '@/components/timers/FollowUpButton';
import { TasteQuestion } from '@/components/timers/TasteQuestion';
import { useIceBathOffer } from '@/components/timers/useIceBathOffer';
import { isOver, type BoiledPot } from '@/domain/boil/boiledPot';
import { t } from '@/i18n';
import { layout, size, spacing } from '@/theme';

/**
 * The last finished pot, while it offers an ice bath or a rating, and after that until the cook
 * leaves Home.
 */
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
  const isStacked = useHasLargeText();
  const height = Math.max(size.button, useLinesHeight(1));
  return (
    <View style={[styles.panel, style]}>
      <View style={!isStacked && layout.tightRow}>
        <Text variant="label" style={!isStacked && layout.fill}>
          {earnedText(pot.eggCount)}
        </Text>
        <View style={{ height }}>
          {iceBath && <FollowUpButton followUp={iceBath} style={layout.fill} />}
        </View>
      </View>
      <TasteQuestion
        pot={pot}
        fallback={<Text variant="caption">{t('timers.potEndedHint')}</Text>}
      />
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
});
