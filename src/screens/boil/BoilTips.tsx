import { View } from 'react-native';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { layout, useSurfaces } from '@/theme';

const TIPS = ['water', 'lower', 'chill', 'steam', 'coldStart'] as const;

export function BoilTips() {
  const surfaces = useSurfaces();
  return (
    <Section title={t('boil.tips')}>
      <View style={[surfaces.card, layout.padded]}>
        {TIPS.map((tip) => (
          <Text key={tip}>{t(`boil.tipList.${tip}`)}</Text>
        ))}
      </View>
    </Section>
  );
}
