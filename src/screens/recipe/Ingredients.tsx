import { StyleSheet, Text as Inline, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Checkbox } from '@/components/common/Checkbox';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { recipeTitle } from '@/content/recipeIndex';
import type { IngredientLine } from '@/domain/scaling/ingredientLine';
import { listLine } from '@/domain/scaling/listLine';
import { coversAmount } from '@/domain/scaling/quantity';
import type { Leftover } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openRecipe } from '@/navigation/actions';
import { fonts, layout, spacing, useSurfaces } from '@/theme';
import { IngredientOptions } from './IngredientOptions';
import type { ScrollTracker } from './scrollTracker';
import { shoppingList } from './shoppingList';
import type { ShownDish } from './useDish';

interface Props {
  dish: ShownDish;
  scroll: ScrollTracker;
}

function IngredientRow({
  recipe,
  servings,
  line,
}: Pick<ShownDish, 'recipe' | 'servings'> & { line: IngredientLine }) {
  const tickedFor = useSaved(({ dishes }) => dishes[recipe.id]?.ticked[line.key]);
  const ticked = !!tickedFor && coversAmount(recipe, line.key, tickedFor, servings);
  return (
    <Checkbox
      round
      checked={ticked}
      onChange={(checked) => kitchen.dishes.setTicked(recipe.id, line.key, checked)}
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

const LeftoverLink = ({ count, part, recipeId }: Leftover) => (
  <Button
    variant="plain"
    title={t(`recipe.leaves.${part}`, { count, title: recipeTitle(recipeId) })}
    onPress={() => openRecipe(recipeId)}
  />
);

/** What to have at hand: the ingredients, then the tools. */
export function Ingredients({ dish: { recipe, scaled, servings }, scroll }: Props) {
  const surfaces = useSurfaces();
  return (
    <View style={layout.stack}>
      <Section title={t('recipe.ingredients')}>
        <IngredientOptions recipe={recipe} servings={servings} scroll={scroll} />
        <View style={[surfaces.card, styles.list]}>
          {scaled.ingredients.map((line) => (
            <IngredientRow key={line.key} recipe={recipe} servings={servings} line={line} />
          ))}
        </View>
        <View>
          {scaled.leftover && <LeftoverLink {...scaled.leftover} />}
          <Button
            variant="plain"
            icon="share-outline"
            title={t('recipe.share')}
            onPress={() => kitchen.share(shoppingList(recipe.title, servings, scaled.ingredients))}
          />
        </View>
      </Section>
      <Section title={t('recipe.tools')}>
        <Text style={[surfaces.card, layout.padded]}>{scaled.tools.join('\n')}</Text>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs },
  amount: { fontFamily: fonts.bold },
  ticked: { textDecorationLine: 'line-through' },
});
