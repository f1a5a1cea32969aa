import type { LookUp } from './nameIndex';
import { isDish, isFood, type Book, type Name } from './names';
import { joined, namesFood, filterHits, phrasesOf, type Phrase } from './phrases';
import type { Item } from './query';
import { stemOf, wordsOf } from './words';

const namesTitle = (phrases: Phrase[]) =>
  phrases.length > 1 &&
  filterHits(joined(phrases).hits, ({ role }, { noun }) => role === 'title' && noun).size > 0;

/**
 * In the later items of a "no" list, only foods and unknown words are refused: "no milk or ham,
 * quick" still asks for quick dishes.
 */
const refusedAlong = (phrases: Phrase[]) =>
  namesTitle(phrases)
    ? []
    : phrases.filter((phrase) => namesFood(phrase) || [...phrase.hits.keys()].every(isFood));

/** Which of an item's phrases the cook does not want. */
export function refusedOf(phrases: Phrase[], refusal: Item['refusal']): Phrase[] {
  switch (refusal) {
    case 'after':
      return [...phrases.slice(0, 1), ...refusedAlong(phrases.slice(1))];
    case 'before':
      return phrases.slice(-1);
    case 'along':
      return refusedAlong(phrases);
    case null:
      return [];
  }
}

const keyOf = (words: string[]) => words.map(stemOf).join('');

/** Every name under which a dish lists a refused food, or is that food. Null where the book cannot tell. */
export function namesRefusedBy(
  phrase: Phrase,
  families: Book['families'],
  lookUp: LookUp,
): Name[] | null {
  const relatives = families
    .filter(({ names }) => names.some((name) => keyOf(wordsOf(name)) === keyOf(phrase.words)))
    .flatMap(({ foods }) => foods.flatMap((food) => phrasesOf(wordsOf(food), lookUp)));
  if (relatives.length === 0 && !namesFood(phrase)) return null;
  const isRefused = (name: Name) =>
    name.reason.by === 'food' || (isDish(name) && keyOf(name.words) === keyOf(phrase.words));
  return [phrase, ...relatives].flatMap(({ hits }) => [
    ...filterHits(hits, (name, { whole }) => whole && isRefused(name)).keys(),
  ]);
}

/** The foods behind some names. A recipe's own wording counts only where it adds a dish. */
export function foodsOf(names: Name[]): string[] {
  const ofTable = names.filter(({ role }) => role !== 'ingredient');
  const covered = new Set(ofTable.flatMap(({ recipeIds }) => [...recipeIds]));
  const adding = names.filter(({ recipeIds }) => [...recipeIds].some((id) => !covered.has(id)));
  const foods = [...ofTable, ...adding].flatMap(({ reason }) =>
    'food' in reason ? reason.food : [],
  );
  return [...new Set(foods)].sort((a, b) => a.localeCompare(b));
}
