import * as v from 'valibot';
import { donenessLevels } from '@/content/doneness';
import { foods } from '@/content/foods';
import { AISLES, BASE_UNITS, FOOD_KINDS, SOLD_AS, type Food } from '@/domain/food';
import { CATEGORIES, DIFFICULTIES, MAX_SERVINGS, UNITS, type Recipe } from '@/domain/recipe';

const text = v.pipe(v.string(), v.trim(), v.nonEmpty());
const flag = v.optional(v.boolean());
const positive = v.pipe(v.number(), v.gtValue(0));
const upTo = (most: number) => v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(most));
const counted = upTo(Number.MAX_SAFE_INTEGER);
const servings = upTo(MAX_SERVINGS);
const seconds = upTo(86_400);
const foodId = v.picklist(Object.keys(foods), ({ received }) => `${received} is not in foods.json`);

const risesToMaxServings = (entries: { upTo: number }[]) =>
  entries.at(-1)?.upTo === MAX_SERVINGS &&
  entries.every((entry, index) => entry.upTo > (entries[index - 1]?.upTo ?? 0));

const byCount = <Entry extends { upTo: number }>(entry: v.GenericSchema<Entry>) =>
  v.pipe(
    v.array(entry),
    v.check<Entry[], string>(risesToMaxServings, `upTo rises to ${MAX_SERVINGS}`),
  );

const ingredient = v.strictObject({
  recipeId: text,
  key: v.pipe(
    v.string(),
    v.regex(/^[a-z][a-zA-Z]*$/),
    v.notValues(['time', 'rounds', 'laterRound', 'moreRounds', 'servings', 'measures']),
  ),
  food: foodId,
  name: text,
  plural: v.optional(text),
  shortName: v.optional(text),
  note: v.optional(text),
  qtyPerBase: v.nullable(positive),
  unit: v.picklist(UNITS),
  scalable: v.boolean(),
  roundTo: positive,
  egg: v.optional(v.picklist(['whole', 'yolk', 'white'])),
  weighed: flag,
  garnish: flag,
});

const step = v.strictObject({
  recipeId: text,
  order: counted,
  action: text,
  detailText: text,
  compactText: text,
  amountRefs: v.array(v.number()),
  imageKey: text,
  timerSeconds: v.nullable(seconds),
  timerLabel: v.optional(text),
  timerByCount: v.optional(byCount(v.strictObject({ upTo: servings, seconds }))),
  boilLevel: v.optional(upTo(donenessLevels.length)),
  waiting: flag,
  choosesDoneness: flag,
});

export const recipeSchema: v.GenericSchema<Recipe> = v.strictObject({
  id: text,
  title: text,
  otherNames: v.array(text),
  summary: text,
  category: v.picklist(CATEGORIES),
  baseServings: servings,
  totalMinutes: counted,
  minutesPerServing: v.optional(positive),
  difficulty: v.picklist(DIFFICULTIES),
  softEgg: v.boolean(),
  imageKey: text,
  bundledImage: v.boolean(),
  makes: v.optional(text),
  leftoverRecipeId: v.optional(text),
  rounds: v.optional(
    v.strictObject({ holds: positive, firstStep: counted, lastStep: counted, minutes: positive }),
  ),
  variants: v.optional(
    v.record(v.string(), byCount(v.strictObject({ upTo: servings, text: v.string() }))),
  ),
  tools: v.pipe(v.array(text), v.minLength(1)),
  ingredients: v.pipe(v.array(ingredient), v.minLength(1)),
  steps: v.pipe(v.array(step), v.minLength(3)),
  finishTip: text,
});

export const foodSchema: v.GenericSchema<Food> = v.strictObject({
  name: text,
  usName: v.optional(text),
  otherNames: v.array(text),
  substitutes: v.array(text),
  kind: v.picklist(FOOD_KINDS),
  meatFree: v.boolean(),
  liquid: flag,
  gramsPerCup: v.optional(positive),
  soldAs: v.optional(v.picklist(SOLD_AS)),
  aisle: v.nullable(v.picklist(AISLES)),
  shopName: v.optional(text),
  countedAs: v.optional(v.pipe(v.array(text), v.length(2))),
  cookedFrom: v.optional(v.strictObject({ food: foodId, yields: positive })),
  boughtAs: v.optional(
    v.strictObject({ food: foodId, yields: positive, unit: v.picklist(BASE_UNITS), shared: flag }),
  ),
});
