import { StyleSheet, View, type ViewProps } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { findDoneness } from '@/content/doneness';
import { VERDICTS, type Verdict } from '@/domain/boil/taste';
import { t } from '@/i18n';
import { layout, spacing } from '@/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

export function TasteQuestion({ style }: Pick<ViewProps, 'style'>) {
  const name = useSaved(({ eggToRate }) => eggToRate && findDoneness(eggToRate.level)?.name);
  if (!name) return null;
  return (
    <View style={[layout.padded, style]}>
      <Text variant="label">{t('boil.howWasIt', { name })}</Text>
      <View style={layout.wrap}>
        {(Object.keys(VERDICTS) as Verdict[]).map((verdict) => (
          <Button
            key={verdict}
            variant="outlined"
            grow={1}
            title={t(`boil.verdicts.${verdict}`)}
            onPress={() => kitchen.boiling.rate(verdict)}
            style={styles.answer}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ answer: { paddingHorizontal: spacing.sm } });
