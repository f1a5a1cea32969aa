import type { Dish } from '../dish';
import { AISLES, type Aisle, type Food } from '../food';
import type { Recipe } from '../recipe';
import { scaleIngredient } from '../scaling/ingredientLine';
import type { Measures } from '../scaling/options';
import { lineContext, rewordFor, type Tables } from '../scaling/scaleRecipe';
import { isCoveredBy } from '../scaling/ticks';
import { purchaseOf, type Purchase } from './purchase';
import { uncooked, type Need } from './sum';

export interface ListedDish extends Pick<Dish, 'servings' | 'bought'> {
  recipe: Recipe;
}

export interface ShoppingLine extends Purchase {
  foodId: string;
  group: Aisle | 'unmeasured';
  ticked: boolean;
}

export interface ShoppingGroup {
  group: ShoppingLine['group'];
  lines: ShoppingLine[];
}

const GROUPS = [...AISLES, 'unmeasured'] as const;

/** Lines are in the order of the table of foods, so no tick or count reorders them. */
export function shoppingList(
  tables: Tables,
  dishes: ListedDish[],
  measures: Measures,
): ShoppingGroup[] {
  const wording = { measures, reword: rewordFor(tables, measures) };

  const needsOf = (foodId: string, recipe: Recipe, servings?: number): Need[] =>
    recipe.ingredients.flatMap((ingredient) => {
      const food = tables.foods[ingredient.food];
      if (!servings || !food || (food.boughtAs ?? food.cookedFrom ?? ingredient).food !== foodId)
        return [];
      const line = scaleIngredient(ingredient, lineContext(tables, recipe, { servings, measures }));
      return uncooked({ ingredient, food, line }, tables.foods, measures);
    });

  function lineOf([foodId, food]: [string, Food]): ShoppingLine | [] {
    const needs = dishes.flatMap(({ recipe, servings }) => needsOf(foodId, recipe, servings));
    if (!food.aisle || needs.length === 0) return [];
    const met = dishes.flatMap(({ recipe, bought }) => needsOf(foodId, recipe, bought[foodId]));
    const wanted = purchaseOf(food, needs, wording);
    const had = purchaseOf(food, met, wording);
    return {
      ...wanted,
      foodId,
      group: wanted.amounts.length > 0 ? food.aisle : 'unmeasured',
      ticked:
        met.length > 0 &&
        wanted.amounts.every(isCoveredBy(had.amounts)) &&
        wanted.uses.every((use) => had.uses.includes(use)),
    };
  }

  const lines = Object.entries(tables.foods).flatMap(lineOf);
  return GROUPS.map((group) => ({
    group,
    lines: lines.filter((line) => line.group === group),
  })).filter((each) => each.lines.length > 0);
}
