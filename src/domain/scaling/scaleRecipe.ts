import type { Recipe, Step } from '../recipe';
import { scaleIngredient, type IngredientLine } from './ingredientLine';
import type { Measures } from './quantity';
import { plainText, renderTemplate, type Span } from './template';

export const VIEW_MODES = ['detailed', 'compact'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

export interface ScaledStep extends Record<ViewMode, Span[]> {
  step: Step;
}

export interface ScaledRecipe {
  ingredients: IngredientLine[];
  tools: string[];
  steps: ScaledStep[];
  finishTip: Span[];
}

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Each ingredient is scaled once, from the base, and every text reads that one result. */
export function scaleRecipe(recipe: Recipe, servings: number, measures: Measures): ScaledRecipe {
  const lines = recipe.ingredients.map((ingredient) =>
    scaleIngredient(ingredient, recipe.baseServings, servings, measures),
  );
  const render = (template: string) =>
    renderTemplate(template, { lines, variants: recipe.variants ?? {}, servings, measures });
  return {
    ingredients: lines,
    // A tool that only some counts need renders as nothing for the others.
    tools: recipe.tools.map((tool) => capitalise(plainText(render(tool)))).filter(Boolean),
    steps: recipe.steps.map((step) => ({
      step,
      detailed: render(step.detailText),
      compact: render(step.compactText),
    })),
    finishTip: render(recipe.finishTip),
  };
}
