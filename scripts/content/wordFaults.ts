// What an editor would mark in the words of a finished page.
import { inUsWords } from '@/content/scaleRecipe';
import type { Recipe } from '@/domain/recipe';
import { listLine } from '@/domain/scaling/listLine';
import { read, type Page } from './pages';

const LONGEST_ACTION = 30;
const LONGEST_LABEL = 24;

type Rule = [pattern: RegExp, fault: string];

const RULES: Rule[] = [
  [/\bthe an? |\b(?:each|all|both) of the 1 |\ban? an? | [,.;]|[{}<>|]/i, 'misreads'],
  [/\bpinch\b[^.;]*?\b(?:for each|per|in each)\b/i, 'should be teaspoons'],
  [/, with a lid|^Lid\b/, 'should read "… pan with a lid"'],
  [/\bof the (?:(?:un)?salted|whole|double|fine|caster|small|cooked)\b/, 'needs a shortName'],
  [/\b(?!\d*[27]5 )[1-9]\d+5 ml/, 'is not marked on a jug'],
  [/[⅓⅔] tsp|[⅛¼⅓⅔¾] tbsp/, 'is in no set of spoons'],
];

const METRIC_RULES: Rule[] = [
  [
    /\b(?:two|three|four|both|each|second) (?:(?:[\d×]+|cm|[\w-]+-\w+|ovenproof|metal|deep|large|frying|sauté) )*(?:pans?|pots?|saucepans?|woks?|roasting tins?)\b|\bthe pans\b/i,
    'needs more than one pan of a kind',
  ],
];

/** Written apart from the table of US words, so that it catches the forms that the table lacks. */
export const BRITISH =
  /\b(?:\w*(?:col|flav|sav|fav)our\w*|centre\w*|litres?|\w*metres?|grey\w*|\w*mould\w*|\w+(?:el|eur|ogn|gan|om|il|im|al)is(?:e[ds]?|ing|ation)|caster|icing sugar|plain flour|cornflour|(?:double|single) cream|courgettes?|aubergines?|spring onions?|prawns?|chill(?:i|ies)|yoghurt|devilled|hand-hot|spiralling|discs?|aniseed|(?:to|out)wards|all round|(?:each|two) lots?|grill\w*|hobs?|jugs?|jugful|tins?|tinned|kitchen (?:paper|roll)|(?:baking|greaseproof) paper|cling ?film|tea towels?|frying pans?|worktops?|fish slice|rashers?|streaky|shortcrust|lardons?|aluminium|draught|lengthways|fan|cm|mm|ml|kg)\b|°C/i;

const US_RULES: Rule[] = [
  [BRITISH, 'is British'],
  [/^Paper towel$|\bof paper towel\b/, 'should be plural'],
  [/\begg(?:s| yolks?| whites?)?, [^.;]*\bmedium and\b|\bmedium eggs?\b/, 'is "large" in the US'],
  [/\b(?!(?:6|8|10|12)-)\d+-inch (?:[\w-]+ )?skillet/i, 'is not sold in the US: use {pan:…}'],
  [/\d-inch (?:[\w-]+ ){0,2}(?:saucepan|pot|stockpot)\b/i, 'goes by quarts: use {pot:…}'],
];

function* textsOf(page: Page): Generator<[place: string, text: string]> {
  yield ['summary', page.summary];
  yield ['makes', page.makes ?? ''];
  for (const line of page.ingredients) yield [`ingredient "${line.key}"`, listLine(line)];
  for (const tool of page.tools) yield ['tools', tool];
  for (const { order, detailed, compact, action, timer } of page.stops) {
    for (const text of [read(detailed), read(compact), action, timer?.label ?? '']) {
      yield [`step ${order}`, text];
    }
  }
  yield ['tip', read(page.finishTip)];
}

/** The first step that mentions the oven must say to heat it. */
function* ovenFaults({ stops }: Page) {
  const first = stops.find(({ detailed }) => /\boven\b(?! gloves)|\bBake\b/.test(read(detailed)));
  if (first && !/heat(?:ing)? the oven to \d|oven heats to \d/i.test(read(first.detailed))) {
    yield `step ${first.order}: it uses an oven before any step says "Heat the oven to"`;
  }
}

/**
 * Unless the tools list a thermometer, a food's temperature may appear only in brackets, after a
 * cue.
 */
function* thermometerFaults({ stops, tools }: Page) {
  if (tools.some((tool) => /thermometer/i.test(tool))) return;
  for (const { order, detailed } of stops) {
    const outsideBrackets = read(detailed).replace(/\d+ °C \(\d+ °C fan\)|\([^()]*\)/g, '');
    const [figure] = /\d+ °C/.exec(outsideBrackets) ?? [];
    if (figure) yield `step ${order}: give a cue first, and "${figure}" in brackets after it`;
  }
}

/** Lists, timers and the log show one title to every cook. */
export function* titleFaults({ title }: Recipe) {
  if (inUsWords(title) !== title || BRITISH.test(title)) {
    yield `the title "${title}" should read the same in the US`;
  }
}

export function* wordFaults(page: Page) {
  const rules = [...RULES, ...(page.measures === 'us' ? US_RULES : METRIC_RULES)];
  for (const [place, text] of textsOf(page)) {
    for (const [pattern, fault] of rules) {
      const found = pattern.exec(text.replace(/\s/g, ' '));
      if (found) yield `${place}: "${found[0]}" ${fault}`;
    }
  }
  for (const { order, action, timer } of page.steps) {
    if (action.length > LONGEST_ACTION || !/^[A-Z]\D*[^\d.,;:]$/.test(action)) {
      yield `step ${order}: "${action}" is not an action of at most ${LONGEST_ACTION} characters, without figures or a stop`;
    }
    if (timer && timer.label.length > LONGEST_LABEL) {
      yield `step ${order}: the label "${timer.label}" is over ${LONGEST_LABEL} characters`;
    }
  }
  if (page.measures === 'us') return;
  yield* ovenFaults(page);
  yield* thermometerFaults(page);
}
