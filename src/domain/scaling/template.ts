import type { ViewMode } from './options';
import { resolve, takesSecondForm, unresolved, type TextContext } from './references';
import { planRounds } from './rounds';
import { proseSpans, type Span } from './spans';
import { forCount } from './times';

const VARIANT = /\{@([^{}]+)\}/g;
const PLAIN_REFERENCE = /\{([^{}|]+)\}/g;
const INNERMOST_CHOICE = /\{([^{}|]+)\|([^{}|]*)\|([^{}|]*)\}/g;
/** A plain reference waits in angle brackets while the choices around it are made. */
const WAITING_REFERENCE = /<([^<>]+)>/;
/** An amount for a round, with the name of a mixture. A count of cups or bowls is not one. */
const ROUND_AMOUNT = /<(?!number:|each:)[^<>]+\/round\b[^<>]*>(?: of the \w+)?/g;
const THROUGH_LAST_ROUND_AMOUNT = new RegExp(`^.*${ROUND_AMOUNT.source}.*?\\.(?= |$)`);

const LAST_ROUND = {
  detailed: {
    one: '(in the last round, the rest)',
    several: 'In the last round, use the rest of each.',
  },
  compact: { one: '(last round: the rest)', several: 'Last round: the rest of each.' },
};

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

function spansOf(wording: string, context: TextContext): Span[] {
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

export const renderText = (template: string, context: TextContext) =>
  spansOf(wordingOf(template, context), context);

/** A lone amount has the note beside it, where it cannot be taken to mean anything else. */
function withLastRound(wording: string, mode: ViewMode): string {
  const { one, several } = LAST_ROUND[mode];
  return wording.match(ROUND_AMOUNT)?.length === 1
    ? wording.replace(ROUND_AMOUNT, `$& ${one}`)
    : wording.replace(THROUGH_LAST_ROUND_AMOUNT, `$& ${several}`);
}

/** A repeated step that gives a round's amount also tells of a smaller last round. */
export function renderRepeatedText(template: string, context: TextContext): Span[] {
  const wording = wordingOf(template, context);
  const { lastIsSmaller } = planRounds(context.recipe, context.servings);
  return spansOf(lastIsSmaller ? withLastRound(wording, context.mode) : wording, context);
}
