import { z } from 'zod';
import { CATEGORIES, DIFFICULTIES, MAX_SERVINGS, UNITS, type Recipe } from '@/domain/recipe';

const text = z.string().trim().min(1);
const servings = z.int().min(1).max(MAX_SERVINGS);

const ingredient = z.strictObject({
  recipeId: text,
  key: z.string().regex(/^[a-z][a-zA-Z]*$/),
  name: text,
  plural: text.optional(),
  note: text.optional(),
  qtyPerBase: z.number().positive().nullable(),
  unit: z.enum(UNITS),
  scalable: z.boolean(),
  roundTo: z.number().positive(),
  egg: z.enum(['whole', 'yolk', 'white']).optional(),
  liquid: z.boolean().optional(),
  gramsPerCup: z.number().positive().optional(),
});

const step = z.strictObject({
  recipeId: text,
  order: z.int(),
  detailText: text,
  compactText: text,
  amountRefs: z.array(z.int()),
  imageKey: text,
  timerSeconds: z.int().min(1).max(86_400).nullable(),
  timerLabel: text.max(24).optional(),
  choosesDoneness: z.boolean().optional(),
});

export const recipeSchema: z.ZodType<Recipe> = z.strictObject({
  id: text,
  title: text,
  summary: text,
  category: z.enum(CATEGORIES),
  baseServings: servings,
  totalMinutes: z.int().positive(),
  difficulty: z.literal(DIFFICULTIES),
  softEgg: z.boolean(),
  imageKey: text,
  bundledImage: z.boolean(),
  variants: z
    .record(z.string(), z.array(z.strictObject({ upTo: servings, text: z.string() })))
    .optional(),
  tools: z.array(text).min(1),
  ingredients: z.array(ingredient).min(1),
  steps: z.array(step).min(3),
  finishTip: text,
});
