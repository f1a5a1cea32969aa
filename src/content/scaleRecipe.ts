import type { Recipe } from '@/domain/recipe';
import { scaleWith, type ScaleChoice } from '@/domain/scaling/scaleRecipe';
import { rewordWith } from '@/domain/scaling/wording';
import { donenessLevels } from './doneness';
import { foods } from './foods';
import usWords from './usWords.json';

const usFoodNames = Object.values(foods).flatMap(({ name, usName }) =>
  usName ? [[name, usName] as const] : [],
);

export const inUsWords = rewordWith({ ...Object.fromEntries(usFoodNames), ...usWords });

export const tables = { foods, donenessLevels, inUsWords };

export const scaleRecipe = (recipe: Recipe, choice: ScaleChoice) =>
  scaleWith(tables, recipe, choice);
