import { MAX_QUERY_LENGTH } from './filters';

/** Accents, apostrophes and the invisible marks that come with pasted text. */
const IGNORED = /[\u0300-\u036f'`‘’\u00ad\u200b-\u200f\u2060\ufe0f]/g;
const LIST_MARKS = /[,;&+/、]/g;
const SPACE_OR_PUNCTUATION = /[\s!-/:-@[-`{-¿\u2010-\u2027。]+/;

/** Each word is one look-up. */
const MAX_WORDS = 12;

const JOINING = 'and with n or in on for'.split(' ');
const FILLER = 'a an the of to how make cook best homemade style recipe recipes dish dishes';
const SKIPPED = [...JOINING, ...FILLER.split(' ')];

/** These letters have no accent to strip, so they are mapped by hand. */
const plain = (text: string) =>
  text.normalize('NFKD').toLowerCase().replace(IGNORED, '').replace(/ı/g, 'i').replace(/œ/g, 'oe');

const split = (text: string) =>
  plain(text).replace(LIST_MARKS, ' and ').split(SPACE_OR_PUNCTUATION).filter(Boolean);

const counts = (word: string) => !SKIPPED.includes(word) && !/^\d+$/.test(word);

export const wordsOf = (name: string) => split(name).filter(counts);

/** What a singular and its plural share: "berri", "tomato", "quich". */
export const stemOf = (word: string) =>
  word.length > 3 ? word.replace(/e?s$|e$/, '').replace(/y$/, 'i') : word;

/** "Fry" and "frying" also mean "fried". */
export const participlesOf = (word: string) =>
  /(?:ing|y)$/.test(word) ? [`${word.replace(/ing$/, '').replace(/y$/, 'i')}ed`] : [];

/** The word with each pair of neighbouring letters changed round. */
export const swapsOf = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );

/** The things that words list, each as its own words: "red pepper and feta" has two. */
function itemsOf(words: string[]) {
  const items: string[][] = [[]];
  for (const word of words) {
    if (JOINING.includes(word)) items.push([]);
    else if (counts(word)) items.at(-1)?.push(word);
  }
  return items.filter((item) => item.length > 0);
}

/** What a query asks for on each side of an "or". Any dish answers a choice without items. */
export function readQuery(query: string): string[][][] {
  const text = split(query.trimStart().slice(0, MAX_QUERY_LENGTH))
    .slice(0, MAX_WORDS)
    .join(' ')
    .replace(/\bmeat ?free?\b|\bmeatless\b|\b(?:no|without) meat\b/g, 'vegetarian')
    // The list must not empty while "with" is half typed.
    .replace(/ (\S+)$/, (end, word) => (SKIPPED.some((each) => each.startsWith(word)) ? '' : end));
  // "Dairy free" must not find the dishes with dairy.
  if (text === '' || /\b(?:no|non|not|without) | free\b/.test(text)) return [];
  return text.split(' or ').map((choice) => itemsOf(choice.split(' ')));
}
