import { findRecipe } from '@/content/cookbook';
import { scaleRecipe, tables } from '@/content/scaleRecipe';
import { plainText } from '@/domain/scaling/spans';
import { shoppingList } from '@/domain/shopping/shoppingList';
import { lineText } from '@/screens/shopping/shoppingText';

const boil = { altitudeMetres: 0, tasteSec: 0 };

/** The list as it reads for a plan, which gives each dish's servings by its id. */
export function printedList(plan, measures = 'metric') {
  const dishes = Object.entries(plan).map(([id, servings]) => ({
    recipe: findRecipe(id),
    servings,
    bought: {},
  }));
  return shoppingList(tables, dishes, measures).flatMap(({ group, lines }) =>
    lines.map((line) => {
      const { words, note } = lineText(line);
      return {
        group,
        foodId: line.foodId,
        amounts: words.filter(({ kind }) => kind === 'amount').map(({ text }) => text),
        text: [plainText(words), note].filter(Boolean).join('. ').replace(/\s/g, ' '),
      };
    }),
  );
}

/** Every row of the dishes' own pages. */
export const printedRows = (plan, measures) =>
  Object.entries(plan).flatMap(([id, servings]) => {
    const recipe = findRecipe(id);
    const { ingredients } = scaleRecipe(recipe, { servings, measures, boil });
    return ingredients.map(({ amount }, index) => ({ ...recipe.ingredients[index], amount }));
  });
