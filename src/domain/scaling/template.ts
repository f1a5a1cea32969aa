import type { Variant } from '../recipe';
import { DIMENSIONS } from './dimensions';
import { countOf } from './fractions';
import { amountAndName, type IngredientLine } from './ingredientLine';
import type { Measures } from './quantity';

export interface Span {
  text: string;
  /** Set where the span is an ingredient's amount. */
  ingredientKey?: string;
}

export interface TemplateContext {
  lines: IngredientLine[];
  variants: Record<string, Variant[]>;
  servings: number;
  measures: Measures;
}

export const REFERENCE = /\{([^{}]+)\}/g;
const VARIANT = /\{@([^{}]+)\}/g;
/** "An 8-inch pan", "an 18 cm tin": the article depends on a number that the author cannot see. */
const ARTICLE_BEFORE_VOWEL = /\b(a) (?=8|1[18](?!\d))/gi;

function unresolved(reference: string): never {
  throw new Error(`{${reference}} does not resolve`);
}

function resolve(reference: string, { lines, servings, measures }: TemplateContext): Span {
  const [head = '', one, many] = reference.split('|');
  const [name = '', argument] = head.split(':');
  const hasForms = one !== undefined && many !== undefined;

  if (argument !== undefined) {
    const [first = NaN, ...others] = argument.split('x').map(Number);
    if ([first, ...others].some(Number.isNaN)) unresolved(reference);
    if (name === 'each' && hasForms) return { text: countOf(first * servings, one, many) };
    return { text: (DIMENSIONS[name] ?? unresolved(reference))[measures](first, ...others) };
  }
  if (name === 'servings' && hasForms) return { text: servings > 1 ? many : one };

  const line = lines.find(({ key }) => key === name) ?? unresolved(reference);
  if (hasForms) return { text: line.plural ? many : one };
  return line.amount ? { text: amountAndName(line), ingredientKey: line.key } : { text: line.name };
}

function chooseVariants(template: string, { variants, servings }: TemplateContext): string {
  return template
    .replace(VARIANT, (_, name: string) => {
      const variant = variants[name]?.find(({ upTo }) => servings <= upTo);
      return variant?.text ?? unresolved(`@${name}`);
    })
    .replace(/ {2,}/g, ' ')
    .trim();
}

export function renderTemplate(template: string, context: TemplateContext): Span[] {
  const spans: Span[] = [];
  // Splitting on a pattern with one group leaves the references at the odd places.
  chooseVariants(template, context)
    .split(REFERENCE)
    .forEach((part, index) => {
      const span = index % 2 ? resolve(part, context) : { text: part };
      const last = spans.at(-1);
      if (last && !last.ingredientKey && !span.ingredientKey) last.text += span.text;
      else spans.push(span);
    });
  return spans.map((span) => ({ ...span, text: span.text.replace(ARTICLE_BEFORE_VOWEL, '$1n ') }));
}

export const plainText = (spans: Span[]) => spans.map(({ text }) => text).join('');
