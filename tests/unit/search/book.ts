import fc from 'fast-check';
import { recipes } from '@/content/cookbook';
import { foods } from '@/content/foods';
import { searchRecipes } from '@/content/search';
import { noteText, whyText } from '@/screens/recipeList/answerText';

export const all = recipes.map(({ id }) => id);
export const sorted = (ids) => [...ids].sort();
export const allBut = (ids) => all.filter((id) => !ids.includes(id));

export const idsWhere = (isWanted) =>
  recipes
    .filter(({ ingredients }) => ingredients.some(({ food }) => isWanted(foods[food], food)))
    .map(({ id }) => id);
export const idsUsing = (...wanted) => idsWhere((_, food) => wanted.includes(food));
export const idsOfKind = (...kinds) => idsWhere(({ kind }) => kinds.includes(kind));

export const find = (query) => searchRecipes(query).matches.map(({ id }) => id);

/** What the list says above its rows. */
export const said = (query, measures = undefined) =>
  searchRecipes(query)
    .notes.map((note) => noteText(note, measures ?? 'metric'))
    .join(' ');

export const why = (query, id, measures = undefined) =>
  whyText(
    searchRecipes(query).matches.find((match) => match.id === id).reasons,
    measures ?? 'metric',
  );

export const holds = (...parts) =>
  fc.assert(fc.property.apply(null, parts), { seed: 15, numRuns: 300 });
