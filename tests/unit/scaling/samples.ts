import { foods } from '@/content/foods';
import { scaleRecipe } from '@/content/scaleRecipe';
import { SEA_LEVEL } from '../../../scripts/content/pages';

/** A name that is no food's id stands for any food that is weighed. */
export const of = (qtyPerBase, unit, name, roundTo, more = {}) => ({
  key: name,
  food: name in foods ? name : 'potato',
  qtyPerBase,
  unit,
  name,
  roundTo,
  scalable: true,
  ...more,
});

export const eggs = (count) =>
  of(count, 'piece', 'egg', 1, { key: 'eggs', plural: 'eggs', egg: 'whole' });

export const scale = (fields, servings, measures, round) =>
  scaleRecipe(
    { baseServings: 1, summary: '', finishTip: '', tools: [], steps: [], ...fields },
    { servings, measures, boil: SEA_LEVEL, round },
  );

export const lineOf = (ingredient, baseServings, servings, measures) =>
  scale({ baseServings, ingredients: [ingredient] }, servings, measures).ingredients[0];

export const spaced = (text) => text.replace(/\s/g, ' ');
