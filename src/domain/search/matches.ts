import type { Hit, Hits } from './nameIndex';
import { isDish, isFood, ROLES, type Name, type Reason, type Role } from './names';
import { joined, namesFood, filterHits, textOf, type Phrase } from './phrases';
import { PRODUCTS } from './words';

export interface Match {
  id: string;
  reasons: Reason[];
}

// A lower cost ranks higher. The name's role counts most, then a prefix-only match, then the name's
// length.
const COST_OF_ROLE = 100;
const COST_OF_PREFIX = 20;
const NO_NAME = ROLES.length * COST_OF_ROLE;

type Cost = (name: Name, hit: Hit) => number;

const rankCost: Cost = (name, { whole }) =>
  ROLES.indexOf(name.role) * COST_OF_ROLE +
  (whole ? 0 : COST_OF_PREFIX) +
  (isDish(name) ? name.words.length : 0);

/**
 * The order in which roles are chosen to explain a match. A dish's other name is last, since it can
 * mislead: "bacon and egg pasta" has bacon only as a substitute.
 */
const CLEAREST: Role[] = [
  'title',
  'food',
  'ingredient',
  'otherFood',
  'substitute',
  'category',
  'dish',
];

const reasonCost: Cost = ({ role, words }, { whole }) =>
  (whole || role === 'title' ? 0 : NO_NAME) + CLEAREST.indexOf(role) * COST_OF_ROLE + words.length;

/** For each recipe, the matching name with the lowest cost. */
function bestOf(hits: Hits, costOf: Cost) {
  const best = new Map<string, { reason: Reason; cost: number }>();
  hits.forEach((hit, name) => {
    const cost = costOf(name, hit);
    name.recipeIds.forEach((id) => {
      if (cost < (best.get(id)?.cost ?? Infinity)) best.set(id, { reason: name.reason, cost });
    });
  });
  return best;
}

/**
 * Drops the foods that a phrase only describes. "Rice" is not rice wine, and before another word
 * "white" is not white pepper. A last phrase may be a name that is still being typed.
 */
function likelyHits(phrase: Phrase, at: number, item: Phrase[]): Hits {
  const { hits } = phrase;
  const before = item[at - 1];
  if (before && namesFood(before) && PRODUCTS.includes(textOf(phrase)))
    return filterHits(hits, isDish);
  const isLast = at === item.length - 1;
  const likely = filterHits(
    hits,
    (name, { noun, literal }) =>
      noun || !isFood(name) || (isLast && literal && name.role === 'food'),
  );
  return likely.size === 0 && isLast ? hits : likely;
}

/** Those of `ids` that have every item, the best first and equals in their order. */
export function matchesOf(items: Phrase[][], ids: string[]): Match[] {
  const wanted = items.flatMap((item) => item.map(likelyHits));
  const asOneDish = bestOf(filterHits(joined(items.flat()).hits, isDish), rankCost);
  const ranks = wanted.map((hits) => bestOf(hits, rankCost));
  const explanations = wanted.map((hits) => bestOf(hits, reasonCost));
  const dishCost = (id: string) => asOneDish.get(id)?.cost ?? NO_NAME;
  const totalCost = (id: string) => ranks.reduce((sum, best) => sum + (best.get(id)?.cost ?? 0), 0);

  function reasonsFor(id: string) {
    const reasons = explanations.flatMap((best) => best.get(id)?.reason ?? []);
    const oneName = asOneDish.get(id);
    return oneName && reasons.some(({ by }) => by === 'dish') ? [oneName.reason] : reasons;
  }

  return ids
    .filter((id) => ranks.every((best) => best.has(id)))
    .sort((a, b) => dishCost(a) - dishCost(b) || totalCost(a) - totalCost(b))
    .map((id) => ({ id, reasons: reasonsFor(id) }));
}
