import { MAX_QUERY_LENGTH } from './filters';
import { takeTimeLimit, type TimeLimit } from './timeLimit';
import { isSearchable, JOINING, LISTING, plain, SKIPPED, split } from './words';

/** One of the things that a query lists: "red pepper and feta" has two. */
export interface Item {
  words: string[];
  /** The word before it, such as "and" or "no". */
  joint: string;
  /** Where it stands to a "no" or a "free": right after, right before, or further along their list. */
  refusal: 'after' | 'before' | 'along' | null;
}

export interface Query {
  items: Item[];
  time: TimeLimit | null;
}

// The many ways to refuse a food all become "no X" or "X free".
const MINUS = /^[-–—−]|[ ,;(][-–—−]+(?=[a-z"“])/g;
const WAYS_TO_REFUSE = [
  'not|non|nor|neither|zero|sans|minus|except|exclud(?:e|ing)|avoid|skip|hold the|leave out',
  'wi?[th]{1,3} ?out|w/o(?:ut)?|hates?|dislikes?|(?:do|does|ca|wo|have)nt|cannot|out of',
  '(?:anything|everything|all) but|nothing|free (?:from|of)|(?:allerg|intoleran)\\w+ to',
];
const NO = new RegExp(`\\b(?:${WAYS_TO_REFUSE.join('|')})\\b`, 'g');
const FREE = /free\b|\b(?:allerg|intoleran)\w*/g;
const ALLERGY = /allerg|intoleran/;
const LESS = /\b(\w{3,})less\b/g;

const withPlainRefusals = (text: string) =>
  text
    .replace(/\bfree[ -]?(?:range\b|r(?:an?|ang)?$)/g, ' ')
    .replace(/\bleft[ -]over/g, 'leftover')
    .replace(/\bvegan\b/g, 'no egg')
    .replace(/\b(?:cows )?milk\b/g, (milk) => (ALLERGY.test(text) ? 'dairy' : milk))
    .replace(MINUS, ' no ')
    .replace(NO, ' no ')
    .replace(FREE, ' free ')
    .replace(LESS, (word, food) => (SKIPPED.includes(word) ? word : `${food} free`));

/** The runs of items that "and" and "or" hold together. A refusal covers one of them. */
function listsOf(words: string[]) {
  const lists: Omit<Item, 'refusal'>[][] = [[{ words: [], joint: 'with' }]];
  for (const word of words) {
    const item = lists.at(-1)?.at(-1);
    // In "no dishes with ham", the refusal still waits for its food.
    const isWaiting = item?.joint === 'no' && !item.words.some(isSearchable);
    if (isWaiting || ![...JOINING, 'no', 'free'].includes(word)) item?.words.push(word);
    else if (LISTING.includes(word)) lists.at(-1)?.push({ words: [], joint: word });
    else lists.push([{ words: [], joint: word }]);
  }
  return lists;
}

function itemsOf(words: string[]): Item[] {
  const items = listsOf(words).flatMap((list, listAt, lists) =>
    list.map((item, at): Item => {
      if (list[0]?.joint === 'no') return { ...item, refusal: at === 0 ? 'after' : 'along' };
      if (lists[listAt + 1]?.[0]?.joint !== 'free') return { ...item, refusal: null };
      return { ...item, refusal: at === list.length - 1 ? 'before' : 'along' };
    }),
  );
  return items
    .map((item) =>
      // "Not frozen" must not pass for no refusal at all, nor "no raw egg" for "no egg".
      item.refusal === 'after' && (!item.words.some(isSearchable) || item.words[0] === 'raw')
        ? item
        : { ...item, words: item.words.filter(isSearchable) },
    )
    .filter((item) => item.words.length > 0);
}

/** Null for a text without a word. */
export function readQuery(typed: string): Query | null {
  const text = plain(typed.trimStart().slice(0, MAX_QUERY_LENGTH)).replace(/\s+/g, ' ').trim();
  if (split(text).length === 0) return null;
  const { rest, time } = takeTimeLimit(text);
  return { items: itemsOf(split(withPlainRefusals(rest))), time };
}

// Leaves out adjectives such as "creamy" and "chopped", whose prefixes can be foods.
const UNSEARCHED = [...JOINING, 'without', 'under', 'recipes', 'dishes'];

/** "Feta wit" is "feta", so that the list does not empty while "with" is typed. */
export const withoutHalfTyped = (typed: string) =>
  typed.replace(/ ([a-z]+)$/i, (end, word: string) =>
    UNSEARCHED.some((each) => each.startsWith(word.toLowerCase())) ? '' : end,
  );
