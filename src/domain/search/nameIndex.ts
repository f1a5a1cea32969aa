import MiniSearch, { type Query } from 'minisearch';
import type { Name } from './names';
import { participlesOf, stemOf, swapsOf } from './words';

export interface Hit {
  /** The typed word is all there, and no mere beginning. */
  whole: boolean;
  /** The name has these very letters, and no other form of the word. */
  literal: boolean;
  /** It is the name's last word, which says what a food is: "wine" in "rice wine". */
  noun: boolean;
}

export type Hits = Map<Name, Hit>;

/** The shortest words in which one and two wrong letters are forgiven. */
const ONE_TYPO_FROM = 4;
const TWO_TYPOS_FROM = 8;

/** Neighbouring words are also indexed as one, for "hardboiled" and "eggwhite". */
function stemsOf(words: string[]) {
  const joined = words.slice(1).map((word, at) => words[at] + word);
  return [...words, ...joined].map(stemOf);
}

const stemmed = (words: string[]): Query => ({ queries: words.map(stemOf), fields: ['stems'] });

/** Ways to read a word, the likeliest first. */
function readingsOf(word: string): Query[][] {
  const asTyped: Query[] = [
    { queries: [word], fields: ['words'], prefix: true },
    stemmed([word]),
    { queries: participlesOf(word), fields: ['words'] },
  ];
  const withTypo: Query[] = [
    { queries: [word], fuzzy: 1 },
    { queries: [word.replace(/s$/, '')], fields: ['words'], fuzzy: 1 },
    stemmed(swapsOf(word)),
  ];
  return [
    asTyped,
    ...(word.length >= ONE_TYPO_FROM ? [withTypo] : []),
    ...(word.length >= TWO_TYPOS_FROM ? [[{ queries: [word], fields: ['words'], fuzzy: 2 }]] : []),
  ];
}

/** Returns the look-up of one word: the names that hold it. */
export function indexNames(names: Name[]): (word: string) => Hits {
  const index = new MiniSearch({ fields: ['words', 'stems'], tokenize: (text) => text.split(' ') });
  index.addAll(
    names.map(({ words }, id) => ({ id, words: words.join(' '), stems: stemsOf(words).join(' ') })),
  );

  return (word) => {
    const hits: Hits = new Map();
    for (const queries of readingsOf(word)) {
      for (const { id, terms } of index.search({ queries })) {
        const name = names[id] as Name;
        const last = name.words.at(-1) ?? '';
        const endings = [last, stemOf(last), stemOf(name.words.slice(-2).join(''))];
        hits.set(name, {
          whole: [stemOf(word), ...participlesOf(word)].some((term) => terms.includes(term)),
          literal: name.words.some((each) => each.startsWith(word)),
          noun: terms.some((term) => endings.includes(term)),
        });
      }
      if (hits.size > 0) break;
    }
    return hits;
  };
}
