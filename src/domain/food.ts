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

export const SOLD_AS = ['stick', 'can', 'whole'] as const;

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
  /** US butter comes in sticks and tomatoes in cans; nobody halves a `whole` garlic clove. */
  soldAs?: (typeof SOLD_AS)[number];
}
