import { View } from 'react-native';
import { app, useSaved } from '@/application/app';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { TickList, TickRow } from '@/components/recipes/TickList';
import { tables } from '@/content/scaleRecipe';
import type { IngredientLine } from '@/domain/scaling/ingredientLine';
import { listLine } from '@/domain/scaling/listLine';
import type { Measures } from '@/domain/scaling/options';
import { isIngredientTicked } from '@/domain/scaling/ticks';
import { t } from '@/i18n';
import { layout, useSurfaces } from '@/theme';
import { AddToShoppingList } from '../shopping/AddToShoppingList';
import { IngredientOptions } from './IngredientOptions';
import { LeftoverLink } from './LeftoverLink';
import { eggNote } from './recipeWords';
import type { ScrollTracker } from './scrollTracker';
import { ShareButtons } from './ShareButtons';
import type { ShownDish } from './useDish';

interface Props {
  dish: ShownDish;
  scroll: ScrollTracker;
}

function IngredientRow({
  recipe,
  line,
  measures,
}: Pick<ShownDish, 'recipe'> & { line: IngredientLine; measures: Measures }) {
  const tickedFor = useSaved(({ dishes }) => dishes[recipe.id]?.ticked[line.key]);
  const ticked = isIngredientTicked(tables, recipe, line, { tickedFor, measures });
  return (
    <TickRow
      words={[
        { text: line.amount, kind: 'amount' },
        { text: listLine(line).slice(line.amount.length) },
      ]}
      note={eggNote(line, measures)}
      ticked={ticked}
      onChange={(checked) => app.dishes.setTicked(recipe.id, line.key, checked)}
    />
  );
}

/** What to have at hand: the ingredients, then the tools. */
export function Ingredients({ dish: { recipe, scaled, servings }, scroll }: Props) {
  const surfaces = useSurfaces();
  return (
    <View style={layout.stack}>
      <Section title={t('recipe.ingredients')}>
        <IngredientOptions recipe={recipe} servings={servings} scroll={scroll} />
        <TickList>
          {scaled.ingredients.map((line) => (
            <IngredientRow key={line.key} recipe={recipe} line={line} measures={scaled.measures} />
          ))}
        </TickList>
        <Text variant="caption">{t(`recipe.assumes.${scaled.measures}`)}</Text>
        <AddToShoppingList recipeId={recipe.id} />
        <View>
          {scaled.leftover && <LeftoverLink {...scaled.leftover} />}
          <ShareButtons recipe={recipe} />
        </View>
      </Section>
      <Section title={t('recipe.tools')}>
        <Text style={[surfaces.card, layout.padded]}>{scaled.tools.join('\n')}</Text>
      </Section>
    </View>
  );
}
