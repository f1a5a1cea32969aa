import MiniSearch, { type Query } from 'minisearch';
import { isDish, ROLES, type Name } from './names';
import { participlesOf, typoVariantsOf, stemOf } from './words';

export interface Hit {
  /** The typed word matches a whole word, not just a prefix. */
  whole: boolean;
  /** The name has these very letters, and no other form of the word. */
  literal: boolean;
  /** It is the name's last word, which says what a food is: "wine" in "rice wine". */
  noun: boolean;
}

export type Hits = Map<Name, Hit>;

/** Finds the names that contain the word, whole or as a prefix. */
export type LookUp = (word: string) => Hits;

/** The shortest words in which one and two wrong letters are forgiven. */
const ONE_TYPO_FROM = 4;
const TWO_TYPOS_FROM = 8;
/** A shorter word is one letter from too many others: "oats" from "goat's", "sage" from "sake". */
const DISTINCT_FROM = 6;

/** Neighbouring words are also indexed as one, for "hardboiled" and "eggwhite". */
function stemsOf(words: string[]) {
  const joined = words.slice(1).map((word, at) => words[at] + word);
  return [...words, ...joined].map(stemOf);
}

const stemmed = (words: string[]): Query => ({ queries: words.map(stemOf), fields: ['stems'] });
const misspelt = (word: string, fuzzy: number): Query => ({
  queries: [word],
  fields: ['words'],
  fuzzy,
});

export function indexNames(names: Name[]) {
  const index = new MiniSearch({ fields: ['words', 'stems'], tokenize: (text) => text.split(' ') });
  index.addAll(
    names.map(({ words }, id) => ({ id, words: words.join(' '), stems: stemsOf(words).join(' ') })),
  );
  const search = (...queries: Query[]) =>
    index.search({ queries }).map(({ id, terms }) => ({ name: names[id] as Name, terms }));

  const lookUp: LookUp = (word) =>
    new Map(
      search({ queries: [word], fields: ['words'], prefix: true }, stemmed([word]), {
        queries: participlesOf(word),
        fields: ['words'],
      }).map(({ name, terms }) => {
        const last = name.words.at(-1) ?? '';
        const endings = [last, stemOf(last), stemOf(name.words.slice(-2).join(''))];
        const hit = {
          whole: [stemOf(word), ...participlesOf(word)].some((term) => terms.includes(term)),
          literal: name.words.some((each) => each.startsWith(word)),
          noun: terms.some((term) => endings.includes(term)),
        };
        return [name, hit];
      }),
    );

  /** The word of a dish or a food that a mistyped one is nearest to. */
  function respell(word: string): string | undefined {
    const isDistinct = word.length >= DISTINCT_FROM;
    const near = (query: Query) =>
      search(query)
        .filter(
          ({ name }) =>
            name.role !== 'category' && (isDistinct || isDish(name) || name.role === 'food'),
        )
        .sort((a, b) => ROLES.indexOf(a.name.role) - ROLES.indexOf(b.name.role))
        .flatMap(({ name, terms }) =>
          name.words.filter((each) => terms.includes(each) || terms.includes(stemOf(each))),
        );
    const oneOff = [
      ...near(stemmed(typoVariantsOf(word))),
      ...(word.length >= ONE_TYPO_FROM ? near(misspelt(word, 1)) : []),
      ...(isDistinct ? near({ queries: [word, word.replace(/s$/, '')], fuzzy: 1 }) : []),
    ];
    const twoOff = word.length >= TWO_TYPOS_FROM ? near(misspelt(word, 2)) : [];
    const alike = [...oneOff, ...twoOff].find(
      (each) => each[0] === word[0] || each === word.slice(1),
    );
    return alike ?? (isDistinct ? oneOff[0] : undefined);
  }

  return { lookUp, respell };
}
