export const CATEGORIES = ['basics', 'breakfast', 'mains', 'soups', 'snacks', 'sweets'] as const;
export type Category = (typeof CATEGORIES)[number];

export const UNITS = ['g', 'ml', 'tsp', 'tbsp', 'piece', 'pinch', 'none'] as const;
export type Unit = (typeof UNITS)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 8;
export const SERVING_COUNTS = Array.from({ length: MAX_SERVINGS }, (_, index) => index + 1);

export interface Ingredient {
  recipeId: string;
  /** What the texts call it: `{butter}`. */
  key: string;
  name: string;
  plural?: string;
  /** Follows the name in the list: "finely chopped", "enough to cover". */
  note?: string;
  qtyPerBase: number | null;
  unit: Unit;
  scalable: boolean;
  roundTo: number;
  egg?: 'whole' | 'yolk' | 'white';
  /** Marks a spooned ingredient that pours. */
  liquid?: boolean;
  /** Lets US measures give a weight in cups and spoons. */
  gramsPerCup?: number;
}

export interface Step {
  recipeId: string;
  order: number;
  detailText: string;
  compactText: string;
  amountRefs: number[];
  imageKey: string;
  timerSeconds: number | null;
  timerLabel?: string;
  /** The time depends on the doneness, so the step leads to the boiled-egg timer. */
  choosesDoneness?: boolean;
}

/** Wording that holds up to a serving count, such as the pan to use. */
export interface Variant {
  upTo: number;
  text: string;
}

export interface Recipe {
  id: string;
  title: string;
  summary: string;
  category: Category;
  baseServings: number;
  totalMinutes: number;
  difficulty: Difficulty;
  /** The egg is served raw or runny. */
  softEgg: boolean;
  imageKey: string;
  bundledImage: boolean;
  variants?: Record<string, Variant[]>;
  tools: string[];
  ingredients: Ingredient[];
  steps: Step[];
  finishTip: string;
}
