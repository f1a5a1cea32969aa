import { StyleSheet, Text as Inline, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Checkbox } from '@/components/common/Checkbox';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import type { Recipe } from '@/domain/recipe';
import type { IngredientLine } from '@/domain/scaling/ingredientLine';
import { listLine } from '@/domain/scaling/listLine';
import { t } from '@/i18n';
import { fonts, spacing, useSurfaces } from '@/theme';
import { IngredientOptions } from './IngredientOptions';
import type { ScrollTracker } from './scrollTracker';

function IngredientRow({ recipeId, line }: { recipeId: string; line: IngredientLine }) {
  const ticked = useSaved(({ dishes }) => dishes[recipeId]?.ticked.includes(line.key) ?? false);
  return (
    <Checkbox
      round
      checked={ticked}
      onChange={(checked) => kitchen.dishes.setTicked(recipeId, line.key, checked)}
    >
      <View style={styles.text}>
        <Text color={ticked ? 'textSecondary' : 'text'} style={ticked && styles.ticked}>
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
  scroll: ScrollTracker;
}

export function Ingredients({ recipe, lines, scroll }: Props) {
  const surfaces = useSurfaces();
  return (
    <Section title={t('recipe.ingredients')}>
      <IngredientOptions recipe={recipe} scroll={scroll} />
      <View style={[surfaces.card, styles.list]}>
        {lines.map((line) => (
          <IngredientRow key={line.key} recipeId={recipe.id} line={line} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs },
  amount: { fontFamily: fonts.bold },
  ticked: { textDecorationLine: 'line-through' },
});
