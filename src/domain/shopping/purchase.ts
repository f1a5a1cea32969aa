import type { BaseUnit, Food } from '../food';
import { formatFraction, isPlural } from '../scaling/fractions';
import type { IngredientLine } from '../scaling/ingredientLine';
import type { Measures } from '../scaling/options';
import type { Measure } from '../scaling/us';
import { joinUnits, type Reword } from '../scaling/wording';
import { baseUnitOf, roundUp, sumOf, totalOf, type Need, type Needs } from './sum';

export type Amount = Pick<IngredientLine, 'key' | 'amount' | 'quantity' | 'name'>;

/** What to buy of one food. */
export interface Purchase {
  name: string;
  /** Several where the units cannot be converted, and none where the cook judges the amount. */
  amounts: Amount[];
  /** What went into the count of whole ones, such as the yolks into the eggs. */
  includes: Amount[];
  /** The uses that have no amount: "for dusting". */
  uses: string[];
}

interface Wording {
  measures: Measures;
  reword: Reword;
}

const keyOf = (need: Need) => `${need.ingredient.food} ${baseUnitOf(need)}`;

function groupByFoodAndUnit(needs: Need[]): Needs[] {
  const groups = new Map<string, Needs>();
  needs.forEach((need) => groups.set(keyOf(need), [need, ...(groups.get(keyOf(need)) ?? [])]));
  return [...groups.values()];
}

const shopName = ({ name, shopName = name }: Food) => shopName;

function nameOf(food: Food, unit: BaseUnit, quantity: number) {
  const counted = unit === 'piece' && food.countedAs?.[isPlural(quantity) ? 1 : 0];
  return counted || shopName(food);
}

const isPartOfPiece = (need: Need) => need.food.boughtAs?.unit === baseUnitOf(need);

const isCounted = (need: Need) => baseUnitOf(need) === 'piece' || isPartOfPiece(need);

const piecesFor = (needs: Need[]) =>
  needs.reduce(
    (sum, need) =>
      sum + totalOf([need]) / ((isPartOfPiece(need) && need.food.boughtAs?.yields) || 1),
    0,
  );

/** One egg gives both a yolk and a white, so only the greatest of the shared parts counts. */
function wholePieces(needs: Need[]): Measure {
  const shared = needs.filter(({ food }) => food.boughtAs?.shared);
  const own = needs.filter((need) => !shared.includes(need));
  const value = roundUp(piecesFor(own) + Math.max(0, ...groupByFoodAndUnit(shared).map(piecesFor)));
  return { text: formatFraction(value), value };
}

export function purchaseOf(bought: Food, needs: Need[], { measures, reword }: Wording): Purchase {
  const amountOf = (food: Food, unit: BaseUnit, { text, value }: Measure): Amount => ({
    key: unit,
    amount: joinUnits(text),
    quantity: value,
    name: reword(nameOf(food, unit, value)),
  });
  const sums = (some: Need[]) =>
    groupByFoodAndUnit(some).map((group) =>
      amountOf(group[0].food, baseUnitOf(group[0]), sumOf(group, measures)),
    );

  const measured = needs.filter(({ line }) => line.amount);
  const counted = measured.filter(isCounted);
  // One jar is enough for any seasoning "to taste", but deep-frying takes more than a spoonful.
  const unmeasured = bought.aisle === 'spices' ? [] : needs.filter(({ line }) => !line.amount);
  return {
    name: reword(shopName(bought)),
    amounts: [
      ...(counted.length > 0 ? [amountOf(bought, 'piece', wholePieces(counted))] : []),
      ...sums(measured.filter((need) => !isCounted(need))),
    ],
    includes: sums(measured.filter(isPartOfPiece)),
    uses: [...new Set(unmeasured.flatMap(({ line }) => line.note ?? []))],
  };
}
