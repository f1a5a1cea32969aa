import type { IngredientLine } from './ingredientLine';

export const amountAndName = ({ amount, name }: IngredientLine) => `${amount} ${name}`.trim();

export const listLine = (line: IngredientLine) =>
  line.note ? `${amountAndName(line)}, ${line.note}` : amountAndName(line);
