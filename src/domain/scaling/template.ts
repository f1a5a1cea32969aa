import { resolve, takesSecondForm, unresolved, type TextContext } from './references';
import { proseSpans, type Span } from './spans';
import { forCount } from './times';

const VARIANT = /\{@([^{}]+)\}/g;
const PLAIN_REFERENCE = /\{([^{}|]+)\}/g;
const INNERMOST_CHOICE = /\{([^{}|]+)\|([^{}|]*)\|([^{}|]*)\}/g;
/** `{name}` is rewritten as `<name>` while the `{name|a|b}` choices around it are resolved. */
const WAITING_REFERENCE = /<([^<>]+)>/;

function choose(template: string, context: TextContext): string {
  const chosen = template.replace(
    INNERMOST_CHOICE,
    (_, reference: string, first: string, second: string) => {
      const form = takesSecondForm(reference, context) ? second : first;
      return reference.startsWith('each:') ? `<${reference}> ${form}` : form;
    },
  );
  return chosen === template ? chosen : choose(chosen, context);
}

/** The wording for this count, in which only plain references are left. */
function wordingOf(template: string, context: TextContext): string {
  const { recipe, servings } = context;
  const withVariants = template.replace(
    VARIANT,
    (_, name: string) =>
      forCount(recipe.variants?.[name], servings)?.text ?? unresolved(`@${name}`),
  );
  return choose(withVariants.replace(PLAIN_REFERENCE, '<$1>'), context)
    .replace(/ {2,}/g, ' ')
    .trim();
}

export function renderText(template: string, context: TextContext): Span[] {
  const wording = wordingOf(template, context);
  const spans: Span[] = [];
  // Splitting on a pattern with one group leaves the references at the odd places.
  wording.split(WAITING_REFERENCE).forEach((part, index) => {
    const span: Span = index % 2 ? resolve(part, context) : { text: part };
    const last = spans.at(-1);
    if (last && !last.kind && !span.kind) last.text += span.text;
    else spans.push(span);
  });
  return spans.flatMap((span) => (span.kind ? span : proseSpans(span.text, context.reword)));
}
