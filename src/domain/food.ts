export const FOOD_KINDS = [
  'egg',
  'dairy',
  'cheese',
  'meat',
  'fish',
  'stock',
  'vegetable',
  'fruit',
  'herb',
  'spice',
  'bread',
  'grain',
  'pasta',
  'oil',
  'condiment',
  'sugar',
  'baking',
  'tea',
  'water',
] as const;

export const SOLD_AS = ['stick', 'can', 'whole', 'weight'] as const;

/** In the order of a walk round a shop. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'cupboard',
  'baking',
  'sauces',
  'spices',
  'frozen',
] as const;
export type Aisle = (typeof AISLES)[number];

/** What the shopping list adds up in. Spoons count as millilitres. */
export const BASE_UNITS = ['piece', 'g', 'ml'] as const;
export type BaseUnit = (typeof BASE_UNITS)[number];

/** One piece of `food` yields so much: a lemon gives 40 ml of juice. */
export interface BoughtAs {
  food: string;
  yields: number;
  unit: BaseUnit;
  /** The same piece still gives its other shared parts: a yolk and a white, or juice and zest. */
  shared?: boolean;
}

export interface Food {
  /** British, and singular for what is counted. */
  name: string;
  /** Replaces the name in every US text. */
  usName?: string;
  otherNames: string[];
  substitutes: string[];
  kind: (typeof FOOD_KINDS)[number];
  /** False for meat, fish and their stock. */
  meatFree: boolean;
  liquid?: boolean;
  /** Lets a weight be given in cups, and many spoonfuls in grams. */
  gramsPerCup?: number;
  /** US butter comes in sticks, tomatoes in cans and cheese by weight; nobody halves a `whole` clove. */
  soldAs?: (typeof SOLD_AS)[number];
  /** Null for tap water, which nobody buys. */
  aisle: Aisle | null;
  /** On the shopping list, where `name` does not say which kind suits every recipe. */
  shopName?: string;
  /** The singular and plural for pieces of this food on the shopping list. */
  countedAs?: string[];
  boughtAs?: BoughtAs;
  /** For a food that is bought uncooked as `food`, one gram of which `yields` so many grams cooked. */
  cookedFrom?: { food: string; yields: number };
}
