import { isWhole } from './quantity';

const decimal = (value: number) => String(Number(value.toFixed(2)));

/** Kilograms and litres are used where two decimals say the amount exactly. */
const fitsLargerUnit = (value: number) => value >= 1000 && isWhole(value / 10);

export const formatGrams = (grams: number) =>
  fitsLargerUnit(grams) ? `${decimal(grams / 1000)} kg` : `${decimal(grams)} g`;

export function formatMillilitres(millilitres: number): string {
  if (!fitsLargerUnit(millilitres)) return `${decimal(millilitres)} ml`;
  return millilitres === 1000 ? '1 litre' : `${decimal(millilitres / 1000)} litres`;
}
