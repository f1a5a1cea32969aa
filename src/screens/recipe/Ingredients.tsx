import { memo } from 'react';
import { StyleSheet, Text as Inline, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Checkbox } from '@/components/common/Checkbox';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import type { Recipe } from '@/domain/recipe';
import { listLine, type IngredientLine } from '@/domain/scaling/ingredientLine';
import { t } from '@/i18n';
import { fonts, layout, spacing } from '@/theme';
import { IngredientOptions } from './IngredientOptions';

function Row({ recipeId, line }: { recipeId: string; line: IngredientLine }) {
  const ticked = useSaved(({ dishes }) => dishes[recipeId]?.ticked.includes(line.key) ?? false);
  return (
    <Checkbox
      round
      checked={ticked}
      onChange={(checked) => kitchen.dishes.setTicked(recipeId, line.key, checked)}
    >
      <View style={styles.words}>
        <Text color={ticked ? 'secondary' : 'text'} style={ticked && styles.ticked}>
          <Inline style={styles.amount}>{line.amount}</Inline>
          {listLine(line).slice(line.amount.length)}
        </Text>
        {line.eggRounded && (
          <Text variant="caption">{t(`recipe.eggRounded.${line.eggRounded}`)}</Text>
        )}
      </View>
    </Checkbox>
  );
}

interface Props {
  recipe: Recipe;
  lines: IngredientLine[];
}

export const Ingredients = memo(function Ingredients({ recipe, lines }: Props) {
  return (
    <Section title={t('recipe.ingredients')}>
      <IngredientOptions recipe={recipe} />
      <View style={[layout.card, styles.list]}>
        {lines.map((line) => (
          <Row key={line.key} recipeId={recipe.id} line={line} />
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  words: { flex: 1, paddingVertical: spacing.xs },
  amount: { fontFamily: fonts.bold },
  ticked: { textDecorationLine: 'line-through' },
});
