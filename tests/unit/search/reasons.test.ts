import { describe, expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { foods } from '@/content/foods';
import { searchRecipes } from '@/content/search';
import { find, idsUsing, said, sorted, why } from './book';
import { HELD, LACKED } from './pantry';

test.each([
  ['peppers', 'shakshuka', 'with red pepper'],
  ['tomato, cheese and parsley', 'shakshuka', 'with tinned tomatoes, feta and parsley'],
  ['green onion', 'oyakodon', 'with spring onion (green onion)'],
  ['bacon', 'carbonara', 'bacon can replace the guanciale'],
  ['flan', 'creme-caramel', 'known as flan'],
  ['japanese omelette', 'tamagoyaki', 'known as Japanese omelette'],
  ['vegetarian dinner with feta', 'shakshuka', 'with feta · meat-free · in Mains'],
  ['tomato', 'tomato-egg-stir-fry', ''],
])('%j lists %s as %j', (query, id, text) => expect(why(query, id)).toBe(text));

test('foods have their US names under US measures', () => {
  expect(why('courgette', 'frittata', 'us')).toBe('with zucchini');
  expect(why('crab', 'chawanmushi', 'us')).toBe('crab can replace the shrimp');
  expect(said('no cream', 'us')).toContain('heavy cream');
});

test.each([
  ['chese', 'cheese'],
  ['egs', 'eggs'],
  ['poched', 'poached'],
  ['qiuche', 'quiche'],
  ['karbonara', 'carbonara'],
  ['panceta', 'pancetta'],
  ['pear', 'pea'],
])('%j is searched as %j, and a line says so', (typed, searched) => {
  expect(said(typed)).toBe(`Searched for “${searched}” instead of “${typed}”.`);
  expect(find(typed)).toEqual(find(searched));
});

test.each([
  ...['basil', 'orange', 'veal', 'oats', 'sage', 'snaks'],
  ...['baking soda', 'fish sauce', 'garlic powder', 'chilli oil', 'ice cream', 'pork chop'],
])('%j is not taken for something else', (query) =>
  expect(searchRecipes(query)).toEqual({ matches: [], notes: [] }),
);

describe('what cooks have at home', () => {
  const pantry = [...LACKED, ...Object.keys(HELD)];
  const bare = (text) =>
    text
      .normalize('NFD')
      .replace(/[^\w ]/g, '')
      .toLowerCase();

  /** Checks a reason against the recipe's file, and gives the names that it stands for. */
  function namesBehind(reason, recipe) {
    if (reason.by === 'title') return [recipe.title];
    if (reason.by === 'dish') {
      expect(recipe.otherNames).toContain(reason.name);
      return [reason.name];
    }
    const listed = recipe.ingredients.find(({ name, food }) =>
      [name, foods[food].name].includes(reason.food),
    );
    expect(listed, `${recipe.id} lists ${reason.food}`).toBeDefined();
    const { usName, kind, otherNames, substitutes } = foods[listed.food];
    if (reason.by === 'substitute') {
      expect(substitutes).toContain(reason.substitute);
      return [reason.substitute];
    }
    expect([undefined, ...otherNames]).toContain(reason.otherName);
    return [reason.food, reason.otherName, usName, kind];
  }

  test.each(pantry)('%j lists a dish only for a true reason', (query) => {
    const { matches, notes } = searchRecipes(query);
    const typos = notes.flatMap((note) => (note.about === 'typo' ? note : []));
    const noun = query.split(' ').at(-1);
    const searched = typos.find(({ typed }) => typed === noun)?.searched ?? noun;
    for (const { id, reasons } of matches) {
      const names = reasons.flatMap((reason) => namesBehind(reason, findRecipe(id)));
      expect(bare(names.join(' '))).toContain(bare(searched).replace(/(ie|e)?s$/, ''));
      expect(why(query, id) === '').toBe(reasons.every(({ by }) => by === 'title'));
    }
  });

  test.each(Object.entries(HELD))('%j finds the dishes with %s', (query, food) => {
    expect(sorted(find(query))).toEqual(sorted(idsUsing(food)));
    expect(find(query)).not.toEqual([]);
    expect(said(query)).toBe('');
  });
});
