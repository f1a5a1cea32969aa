// Faults in the texts as they are written, before any count is chosen.
import type { Recipe, Step } from '@/domain/recipe';

const TYPED_TIME = /\d+ (?:hours?|minutes?|min|seconds?|sec)\b/g;
const TYPED_AMOUNT =
  /[\d⅛¼⅓½⅔¾]|\b(?:tsp|tbsp|(?:tea|table)spoons?|grams?|ml|ounces?)\b|\b(?:two|three|four|five|six|seven|eight) (?:eggs|yolks|whites|slices|cups|rounds)\b/i;

/** The author's own words: references go, but the forms that they choose between stay. */
const prose = (template: string) => template.replace(/\{[^{}|]*[|}]/g, '|');

const withVariants = (template: string, { variants = {} }: Recipe) =>
  template.replace(/\{@(\w+)\}/g, (_, name: string) =>
    (variants[name] ?? []).map(({ text }) => text).join(' '),
  );

/** The indexes of the ingredients whose amount, whole or in part, the text can give. */
export const amountRefsOf = (template: string, recipe: Recipe) =>
  recipe.ingredients.flatMap(({ key }, index) =>
    new RegExp(`\\{${key}(?::[a-z][^{}|]*|/[^{}|]*)?\\}`).test(withVariants(template, recipe))
      ? [index]
      : [],
  );

function* stepFaults(recipe: Recipe, step: Step, order: number) {
  const { id } = recipe;
  if (step.recipeId !== id) yield `recipeId is not "${id}"`;
  if (step.order !== order) yield `order is not ${order}`;
  if (step.imageKey !== `${id}-${order}`) yield `imageKey is not "${id}-${order}"`;
  const used = amountRefsOf(step.detailText, recipe);
  if (String(used) !== String(step.amountRefs)) yield `amountRefs should be [${used.join(', ')}]`;
  if (String(used) !== String(amountRefsOf(step.compactText, recipe))) {
    yield 'the two texts do not refer to the same ingredients';
  }
}

export function* templateFaults(recipe: Recipe) {
  const { steps, ingredients, tools, finishTip, summary, makes = '', variants = {} } = recipe;
  for (const [index, step] of steps.entries()) {
    for (const fault of stepFaults(recipe, step, index + 1)) yield `step ${index + 1}: ${fault}`;
  }
  for (const [index, { key }] of ingredients.entries()) {
    if (!steps.some(({ amountRefs }) => amountRefs.includes(index))) yield `no step uses {${key}}`;
  }
  const stepTexts = steps.flatMap((step) => [step.detailText, step.compactText, step.action]);
  const templates = [...stepTexts, ...tools, finishTip, summary, makes];
  for (const name of Object.keys(variants)) {
    if (!templates.some((text) => text.includes(`{@${name}}`))) yield `no text uses {@${name}}`;
  }
  const variantTexts = Object.values(variants).flatMap((each) => each.map(({ text }) => text));
  for (const template of [...templates, ...variantTexts]) {
    const typed = TYPED_AMOUNT.exec(prose(template).replace(TYPED_TIME, ''));
    if (typed) yield `typed amount "${typed[0]}" in "${template}"`;
  }
}
