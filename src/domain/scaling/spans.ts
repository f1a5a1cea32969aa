import { joinUnits, type Reword } from './wording';

export interface Span {
  text: string;
  kind?: 'amount' | 'time' | 'heat';
  /** An amount's share, 1 for all, of an ingredient (`key`) or of a mixture (`millilitres`, unrounded). */
  source?: { key?: string; millilitres?: number; share: number; perRound: boolean };
}

const DURATION = String.raw`\d+\s(?:hours?|min(?:utes?)?|sec(?:onds?)?)\b`;
const TIME = `${DURATION}(?: ${DURATION})?`;
const LEVEL = '(?:medium-low|medium-high|lowest|low|medium|high)';
const HEAT = [
  String.raw`\d+\s°[CF](?: \(\d+\s°C fan\))?`,
  String.raw`\b${LEVEL} heat\b`,
  // "Turn the heat to low" and "fry on medium", but not "on medium speed" or "low down".
  String.raw`(?<=(?<!speed) to |\bon |\bover )${LEVEL}(?=[.,;:]|$| (?:and|for|until|with)\b)`,
].join('|');
const STANDS_OUT = new RegExp(`(${TIME})|(${HEAT})`, 'gi');
/** Splitting on two groups gives prose, a time and a heat in turn. */
const KINDS = [undefined, 'time', 'heat'] as const;

/** "An 8-inch pan", "an 18 cm tin": the article depends on a number that the author cannot see. */
const ARTICLE_BEFORE_VOWEL = /\b(a) (?=8|1[18](?!\d))/gi;

export const proseSpans = (prose: string, reword: Reword): Span[] =>
  joinUnits(reword(prose).replace(ARTICLE_BEFORE_VOWEL, '$1n '))
    .split(STANDS_OUT)
    .flatMap((text, index) => {
      const kind = KINDS[index % KINDS.length];
      if (!text) return [];
      return kind ? { text, kind } : { text };
    });

export const plainText = (spans: Span[]) => spans.map(({ text }) => text).join('');
