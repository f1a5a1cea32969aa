import type { Dish } from '../dish';
import { AISLES, type Aisle, type Food } from '../food';
import type { Recipe } from '../recipe';
import { scaleIngredient, type LineContext } from '../scaling/ingredientLine';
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

  /** What the dishes take at the servings that `servingsFor` gives, by the food that is bought. */
  function needsByFood(servingsFor: (dish: ListedDish, foodId: string) => number | undefined) {
    const needs: Record<string, Need[]> = {};
    for (const dish of dishes) {
      const contexts: Record<number, LineContext> = {};
      for (const ingredient of dish.recipe.ingredients) {
        const food = tables.foods[ingredient.food];
        const foodId = (food?.boughtAs ?? food?.cookedFrom ?? ingredient).food;
        const servings = servingsFor(dish, foodId);
        if (!food || !servings) continue;
        contexts[servings] ??= lineContext(tables, dish.recipe, { servings, measures });
        const line = scaleIngredient(ingredient, contexts[servings]);
        (needs[foodId] ??= []).push(uncooked({ ingredient, food, line }, tables.foods, measures));
      }
    }
    return needs;
  }
  const needed = needsByFood(({ servings }) => servings);
  const bought = needsByFood((dish, foodId) => dish.bought[foodId]);

  function lineOf([foodId, food]: [string, Food]): ShoppingLine | [] {
    const [needs, boughtNeeds = []] = [needed[foodId], bought[foodId]];
    if (!food.aisle || !needs) return [];
    const wanted = purchaseOf(food, needs, wording);
    const inBasket = purchaseOf(food, boughtNeeds, wording);
    return {
      ...wanted,
      foodId,
      group: wanted.amounts.length > 0 ? food.aisle : 'unmeasured',
      ticked:
        boughtNeeds.length > 0 &&
        wanted.amounts.every(isCoveredBy(inBasket.amounts)) &&
        wanted.uses.every((use) => inBasket.uses.includes(use)),
    };
  }

  const lines = Object.entries(tables.foods).flatMap(lineOf);
  return GROUPS.map((group) => ({
    group,
    lines: lines.filter((line) => line.group === group),
  })).filter((each) => each.lines.length > 0);
}
