import { StyleSheet, Text as Inline, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { kitchen, useSaved } from '@/application/kitchen';
import { Checkbox } from '@/components/common/Checkbox';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import type { Recipe } from '@/domain/recipe';
import { listLine } from '@/domain/scaling/ingredientLine';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { fonts, layout, spacing } from '@/theme';
import { IngredientOptions } from './IngredientOptions';
import type { PageProps } from './place';
import { useScaled } from './useScaled';

interface RowProps {
  recipe: Recipe;
  itemKey: string;
}

function Words({ recipe, itemKey, ticked }: RowProps & { ticked: boolean }) {
  const line = useScaled(
    recipe,
    useShallow(({ ingredients }: ScaledRecipe) => ingredients.find(({ key }) => key === itemKey)),
  );
  if (!line) return null;
  return (
    <>
      <Text color={ticked ? 'secondary' : 'text'} style={ticked && styles.ticked}>
        <Inline style={styles.amount}>{line.amount}</Inline>
        {listLine(line).slice(line.amount.length)}
      </Text>
      {line.eggRounded && (
        <Text variant="caption">{t(`recipe.eggRounded.${line.eggRounded}`)}</Text>
      )}
    </>
  );
}

function Row({ recipe, itemKey }: RowProps) {
  const ticked = useSaved(({ dishes }) => dishes[recipe.id]?.ticked.includes(itemKey) ?? false);
  return (
    <Checkbox
      round
      checked={ticked}
      onChange={(checked) => kitchen.dishes.setTicked(recipe.id, itemKey, checked)}
    >
      <View style={styles.words}>
        <Words recipe={recipe} itemKey={itemKey} ticked={ticked} />
      </View>
    </Checkbox>
  );
}

export function Ingredients({ recipe, place }: PageProps) {
  return (
    <Section title={t('recipe.ingredients')}>
      <IngredientOptions recipe={recipe} place={place} />
      <View style={[layout.card, styles.list]}>
        {recipe.ingredients.map(({ key }) => (
          <Row key={key} recipe={recipe} itemKey={key} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  words: { flex: 1, paddingVertical: spacing.xs },
  amount: { fontFamily: fonts.bold },
  ticked: { textDecorationLine: 'line-through' },
});
