import { memo } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { layout } from '@/theme';

const TIPS = ['water', 'lower', 'chill'] as const;

export const BoilTips = memo(function BoilTips() {
  return (
    <Section title={t('boil.tips')}>
      <View style={[layout.card, layout.padded]}>
        {TIPS.map((tip) => (
          <Text key={tip}>{t(`boil.tipList.${tip}`)}</Text>
        ))}
      </View>
    </Section>
  );
});
