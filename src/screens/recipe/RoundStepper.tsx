import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Text, type Props as TextProps } from '@/components/common/Text';
import { t } from '@/i18n';
import { fonts, layout, spacing } from '@/theme';

interface Props extends Pick<TextProps, 'variant'> {
  round: number;
  total: number;
  onChange: (round: number) => void;
}

export function RoundStepper({ round, total, variant, onChange }: Props) {
  return (
    <View style={[layout.tightRow, styles.row]}>
      <Text variant={variant} style={[layout.fill, styles.round]}>
        {t('recipe.roundOf', { round, total })}
      </Text>
      <IconButton
        ringed
        repeatable
        icon="remove"
        label={t('recipe.earlierRound')}
        disabled={round <= 1}
        onPress={() => onChange(round - 1)}
      />
      <IconButton
        ringed
        repeatable
        icon="add"
        label={t('recipe.laterRound')}
        disabled={round >= total}
        onPress={() => onChange(round + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.sm },
  round: { fontFamily: fonts.bold },
});
