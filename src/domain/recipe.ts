export const CATEGORIES = ['basics', 'breakfast', 'mains', 'soups', 'snacks', 'sweets'] as const;
export type Category = (typeof CATEGORIES)[number];

export const UNITS = ['g', 'ml', 'tsp', 'tbsp', 'piece', 'pinch', 'none'] as const;
export type Unit = (typeof UNITS)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 8;
export const SERVING_COUNTS = Array.from({ length: MAX_SERVINGS }, (_, index) => index + 1);

export type EggPart = 'whole' | 'yolk' | 'white';

export interface Ingredient {
  recipeId: string;
  /** The placeholder for this ingredient in the recipe's texts: `{butter}`. */
  key: string;
  /** Its entry in the table of foods. */
  food: string;
  name: string;
  plural?: string;
  /** What a part of it is called, once the whole has been named: "15 g of the cheese". */
  shortName?: string;
  /** Follows the name in the list: "finely chopped", "enough to cover". */
  note?: string;
  qtyPerBase: number | null;
  unit: Unit;
  scalable: boolean;
  roundTo: number;
  egg?: EggPart;
  /** For eggs whose ratio to the other ingredients matters. Their row also gives a weight. */
  weighed?: boolean;
  /** Its US measure may be rounder than others. */
  garnish?: boolean;
}

export interface Step {
  recipeId: string;
  order: number;
  /** A short imperative, which an alarm shows as what comes next. */
  action: string;
  detailText: string;
  compactText: string;
  amountRefs: number[];
  imageKey: string;
  /** For the base servings, at sea level. */
  timerSeconds: number | null;
  timerLabel?: string;
  /** Replaces `timerSeconds` where the time depends on the servings. */
  timerByCount?: { upTo: number; seconds: number }[];
  /** The doneness to which the step boils eggs, so that the boil rule gives its time. */
  boilLevel?: number;
  /** The cook is free while the timer runs. */
  waiting?: boolean;
  /** The time depends on the doneness, so the step leads to the boiled-egg timer. */
  choosesDoneness?: boolean;
}

/** Wording that holds up to a serving count, such as the pan to use. */
export interface Variant {
  upTo: number;
  text: string;
}

/** The steps that are repeated when the pan will not hold everything. */
export interface Rounds {
  /** The most servings in one round: 0.25 where a serving is four crêpes. */
  holds: number;
  firstStep: number;
  lastStep: number;
  /** What one more round adds to the total. */
  minutes: number;
}

export interface Recipe {
  id: string;
  title: string;
  /** What else cooks call the dish, for search. */
  otherNames: string[];
  summary: string;
  category: Category;
  baseServings: number;
  totalMinutes: number;
  /** Untimed work that grows with the count, such as peeling. */
  minutesPerServing?: number;
  difficulty: Difficulty;
  /** The egg is served raw or runny. */
  softEgg: boolean;
  imageKey: string;
  bundledImage: boolean;
  makes?: string;
  /** A recipe that uses the whites or yolks that this one leaves. */
  leftoverRecipeId?: string;
  rounds?: Rounds;
  variants?: Record<string, Variant[]>;
  tools: string[];
  ingredients: Ingredient[];
  steps: Step[];
  finishTip: string;
}

/**
 * A step's action: one text, or one for each range of servings, with `us` where the US wording
 * differs.
 */
export type ActionWording = string | (Variant & { us?: string })[];

/** What lists, timers and the log know of a recipe without loading it. */
export interface RecipeEntry extends Pick<
  Recipe,
  'id' | 'title' | 'category' | 'baseServings' | 'totalMinutes' | 'difficulty' | 'imageKey'
> {
  meatFree: boolean;
  /** The order of the step that leads to the boiled-egg timer. */
  boilingStep: number | null;
  rounds?: Omit<Rounds, 'minutes'>;
  /** In the steps' order. `actionOf` reads them. */
  actions: ActionWording[];
}
