import { View } from 'react-native';
import { Section } from '@/components/common/Section';
import { DishChips, useCookingDishes } from '@/components/recipes/DishChips';
import { t } from '@/i18n';
import { layout } from '@/theme';

export function CookingNow() {
  const dishes = useCookingDishes();
  if (dishes.length === 0) return null;
  return (
    <Section title={t('home.cookingNow')}>
      <View style={layout.wrap}>
        <DishChips dishes={dishes} />
      </View>
    </Section>
  );
}
