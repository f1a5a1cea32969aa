import type { Hit, Hits, LookUp } from './nameIndex';
import { isFood, type Name } from './names';
import { COMPOUNDS, OWN_PLURALS, QUALIFIERS } from './words';

/** Neighbouring words that name one thing, with the names that hold them all. */
export interface Phrase {
  words: string[];
  hits: Hits;
}

export const filterHits = (hits: Hits, keep: (name: Name, hit: Hit) => boolean): Hits =>
  new Map([...hits].filter(([name, hit]) => keep(name, hit)));

function intersectHits(first: Hits, second: Hits): Hits {
  const hits: Hits = new Map();
  first.forEach(({ whole, literal, noun }, name) => {
    const other = second.get(name);
    if (!other) return;
    hits.set(name, {
      whole: whole && other.whole,
      literal: literal && other.literal,
      noun: noun || other.noun,
    });
  });
  return hits;
}

export const joined = ([first, ...rest]: Phrase[]): Phrase =>
  rest.reduce(
    (sum, { words, hits }) => ({
      words: [...sum.words, ...words],
      hits: intersectHits(sum.hits, hits),
    }),
    first ?? { words: [], hits: new Map() },
  );

export const textOf = ({ words }: Phrase) => words.join(' ');

/** A prefix or an adjective does not count: "nut" is not nutmeg, nor "fat" full-fat milk. */
export const namesFood = ({ hits }: Phrase) =>
  filterHits(hits, (name, { whole, noun }) => isFood(name) && whole && noun).size > 0;

/** Words that name one food together stay together, so "egg white" is never egg and white pepper. */
export function phrasesOf(words: string[], lookUp: LookUp): Phrase[] {
  const phrases: Phrase[] = [];
  for (const word of words) {
    const next = { words: [word], hits: lookUp(word) };
    const longer = joined([...phrases.slice(-1), next]);
    if (filterHits(longer.hits, isFood).size > 0 || COMPOUNDS.test(textOf(longer)))
      phrases.splice(-1, 1, longer);
    else phrases.push(next);
  }
  // "Smoked" adds nothing to ham, but "medium" is part of "medium-boiled eggs".
  const onlyDescribes = (phrase: Phrase, at: number) =>
    QUALIFIERS.includes(textOf(phrase)) &&
    at < phrases.length - 1 &&
    joined(phrases.slice(at, at + 2)).hits.size === 0;
  return phrases
    .filter((phrase, at) => !onlyDescribes(phrase, at))
    .map((phrase) =>
      OWN_PLURALS.includes(textOf(phrase))
        ? { ...phrase, hits: filterHits(phrase.hits, (_, { literal }) => literal) }
        : phrase,
    );
}
