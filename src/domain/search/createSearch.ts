import { indexNames, type Hit, type Hits } from './nameIndex';
import { collectNames, ROLES, type Book, type Name } from './names';
import { readQuery } from './words';

// The role outweighs a word that is only begun, which outweighs a longer name.
const COST_OF_ROLE = 100;
const COST_OF_BEGINNING = 20;
const NO_DISH_NAME = ROLES.length * COST_OF_ROLE;

const isDish = ({ role }: Name) => role === 'title' || role === 'dish';
const isFood = (name: Name) => !isDish(name) && name.role !== 'category';

const only = (hits: Hits, keep: (name: Name, hit: Hit) => boolean): Hits =>
  new Map([...hits].filter(([name, hit]) => keep(name, hit)));

/** The names that hold both. */
function both(first: Hits, second: Hits): Hits {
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

/** Words that name one food together stay together, so "egg white" is never egg and white pepper. */
function phrasesOf(words: Hits[]): Hits[] {
  const phrases: Hits[] = [];
  for (const word of words) {
    const longer = both(phrases.at(-1) ?? new Map(), word);
    if ([...longer.keys()].some(isFood)) phrases[phrases.length - 1] = longer;
    else phrases.push(word);
  }
  return phrases;
}

/**
 * Drops the foods that a phrase only describes. "Rice" is not rice wine, and before another word
 * "white" is not white pepper. A last phrase may be a name that is still being typed.
 */
function meant(phrase: Hits, isLast: boolean): Hits {
  const likely = only(
    phrase,
    (name, { noun, literal }) =>
      noun || !isFood(name) || (isLast && literal && name.role === 'food'),
  );
  return likely.size === 0 && isLast ? phrase : likely;
}

/** The cost of each dish's best name. */
function costsOf(hits: Hits) {
  const costs = new Map<string, number>();
  hits.forEach(({ whole }, name) => {
    const cost =
      ROLES.indexOf(name.role) * COST_OF_ROLE +
      (whole ? 0 : COST_OF_BEGINNING) +
      (isDish(name) ? name.words.length : 0);
    name.recipeIds.forEach((id) => costs.set(id, Math.min(cost, costs.get(id) ?? cost)));
  });
  return costs;
}

/** Indexes the book. The search gives recipe ids, the best first and equals in the book's order. */
export function createSearch(book: Book): (query: string) => string[] {
  const lookUp = indexNames(collectNames(book));
  const ids = book.recipes.map(({ id }) => id);

  function find(choice: string[][]) {
    const items = choice.map((words) => words.map(lookUp));
    if (items.length === 0) return ids;
    const asOneDish = costsOf(only(items.flat().reduce(both), isDish));
    const wanted = items
      .map(phrasesOf)
      .flatMap((phrases) => phrases.map((each, at) => meant(each, at === phrases.length - 1)))
      .map(costsOf);
    const dishCost = (id: string) => asOneDish.get(id) ?? NO_DISH_NAME;
    const totalCost = (id: string) => wanted.reduce((sum, costs) => sum + (costs.get(id) ?? 0), 0);
    return ids
      .filter((id) => wanted.every((costs) => costs.has(id)))
      .sort((a, b) => dishCost(a) - dishCost(b) || totalCost(a) - totalCost(b));
  }

  return (query) => [...new Set(readQuery(query).flatMap(find))];
}
