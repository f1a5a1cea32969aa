import { matchesOf, type Match } from './matches';
import { indexNames, type LookUp } from './nameIndex';
import { collectNames, type Book } from './names';
import { filterHits, phrasesOf, textOf, type Phrase } from './phrases';
import { readQuery, withoutHalfTyped, type Query } from './query';
import { foodsOf, namesRefusedBy, refusedOf } from './refusals';
import type { TimeLimit } from './timeLimit';

/** What the cook must be told about how a query was read. */
export type Note =
  | { about: 'typo'; typed: string; searched: string }
  | ({ about: 'time' } & TimeLimit)
  | { about: 'leftOut'; foods: string[] }
  | { about: 'cannotTell'; typed: string };

export interface Answer {
  /** The best first, and equals in the book's order. */
  matches: Match[];
  notes: Note[];
}

const NO_ANSWER: Answer = { matches: [], notes: [] };

/** Indexes the book, and gives its search. */
export function createSearch(book: Book): (typed: string) => Answer {
  const index = indexNames(collectNames(book));

  function answer({ items, time }: Query, lookUp: LookUp): Answer {
    const choices: Phrase[][][] = [];
    const refusals = [];
    for (const { words, joint, refusal } of items) {
      const phrases = phrasesOf(words, lookUp);
      const refused = refusedOf(phrases, refusal);
      for (const phrase of refused) {
        const names = namesRefusedBy(phrase, book.families, lookUp);
        const typed = refused.map(textOf).join(' ');
        // Someone may have an allergy, so in doubt no dish is listed.
        if (!names) return { matches: [], notes: [{ about: 'cannotTell', typed }] };
        refusals.push(names);
      }
      const wanted = phrases.filter((phrase) => !refused.includes(phrase));
      if (wanted.length === 0) continue;
      if (joint === 'or' || choices.length === 0) choices.push([]);
      choices.at(-1)?.push(wanted);
    }

    const leftOut = refusals.flat();
    const ids = book.recipes
      .filter(({ totalMinutes }) => !time || time.isOver === totalMinutes > time.minutes)
      .map(({ id }) => id)
      .filter((id) => !leftOut.some(({ recipeIds }) => recipeIds.has(id)));
    const matches = (choices.length > 0 ? choices : [[]])
      .flatMap((choice) => matchesOf(choice, ids))
      .filter((match, at, all) => all.findIndex(({ id }) => id === match.id) === at);
    const notes: Note[] = [];
    if (time) notes.push({ about: 'time', ...time });
    if (refusals.length > 0) notes.push({ about: 'leftOut', foods: foodsOf(leftOut) });
    return { matches, notes };
  }

  /** The answer with each word that is nowhere in the book respelt, if that gives one. */
  function guess(query: Query): Answer | null {
    const typos = new Map<string, string>();
    for (const word of query.items.flatMap(({ words }) => words)) {
      const searched = index.lookUp(word).size === 0 && index.respell(word);
      if (searched) typos.set(word, searched);
    }
    if (typos.size === 0) return null;
    const items = query.items.map((item) => ({
      ...item,
      words: item.words.map((word) => typos.get(word) ?? word),
    }));
    const { matches, notes } = answer({ ...query, items }, (word) =>
      filterHits(
        index.lookUp(word),
        (_, { whole }) => whole || ![...typos.values()].includes(word),
      ),
    );
    if (matches.length === 0 && !notes.some(({ about }) => about === 'leftOut')) return null;
    const said = [...typos].map(([typed, searched]): Note => ({ about: 'typo', typed, searched }));
    return { matches, notes: [...said, ...notes] };
  }

  function search(query: Query | null, fallback: Query | null = null): Answer {
    if (!query) return NO_ANSWER;
    const asTyped = answer(query, index.lookUp);
    if (asTyped.matches.length > 0) return asTyped;
    return fallback ? search(fallback) : (guess(query) ?? asTyped);
  }

  return (typed) => {
    const query = readQuery(typed);
    const shorter = query?.items.at(-1)?.refusal ? typed : withoutHalfTyped(typed);
    return search(query, shorter === typed ? null : readQuery(shorter));
  };
}
