import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/common/Section';
import { DishChips } from '@/components/recipes/DishChips';
import { t } from '@/i18n';
import { layout } from '@/theme';

export const CookingNow = (props: ComponentProps<typeof DishChips>) => (
  <Section title={t('home.cookingNow')}>
    <View style={layout.wrap}>
      <DishChips {...props} />
    </View>
  </Section>
);
