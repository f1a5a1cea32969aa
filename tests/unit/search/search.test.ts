import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recipes } from '@/content/cookbook';
import { foods } from '@/content/foods';
import { all, find, holds, idsOfKind, idsUsing, said, sorted } from './book';

test.each([
  ['egg white', 'meringues'],
  ['leftover egg whites', 'meringues'],
  ['tea', 'tea-eggs'],
  ['cornstarch', 'egg-drop-soup'],
  ['flan', 'creme-caramel'],
  ['shakshouka', 'shakshuka'],
  ['bacon', 'quiche-lorraine'],
  ['tomato & egg', 'tomato-egg-stir-fry'],
  ['tomatoes', 'tomato-egg-stir-fry'],
  ['  CREME   caramel ', 'creme-caramel'],
  ['“Crêpes”', 'crepes'],
  ['ÇILBIR', 'cilbir'],
  ['shak\u200bshuka', 'shakshuka'],
  ['deviled', 'deviled-eggs'],
  ['toast french', 'french-toast'],
  ['hard-boiled egg', 'boiled-eggs'],
  ['hardboiled eggs', 'boiled-eggs'],
  ['how to boil an egg', 'boiled-eggs'],
  ['fry an egg', 'fried-eggs'],
  ['poaching eggs', 'poached-eggs'],
  ['egg fried rice recipe', 'egg-fried-rice'],
  ['mayo', 'mayonnaise'],
  ['zucchini', 'frittata'],
  ['yogurt', 'cilbir'],
  ['confectioners', 'dutch-baby'],
  ['omlette', 'french-omelette'],
  ['omlett', 'french-omelette'],
  ['qiuche', 'quiche-lorraine'],
  ['merangues', 'meringues'],
  ['holandase', 'hollandaise'],
])('%j finds %s first', (query, id) => expect(find(query)[0]).toBe(id));

test.each([
  ['tomato and egg', ['shakshuka', 'menemen']],
  ['tomato egg', ['shakshuka', 'menemen']],
  ['soup', ['egg-drop-soup', 'avgolemono']],
  ['pancetta', ['carbonara', 'quiche-lorraine']],
  ['ham or sausage', ['eggs-benedict', 'scotch-eggs']],
  ['easy dinner', ['shakshuka']],
  ['Sauces and sweets', ['mayonnaise', 'meringues']],
])('%j finds %j among others', (query, ids) =>
  expect(find(query)).toEqual(expect.arrayContaining(ids)),
);

test.each([
  ['cheese', idsOfKind('cheese')],
  ['chese', idsOfKind('cheese')],
  ['oil', idsOfKind('oil')],
  ['tea', ['tea-eggs']],
  ['egg white', idsUsing('egg-white')],
  ['whites', idsUsing('egg-white')],
  ['green onions', idsUsing('spring-onion')],
  ['strawberry', idsUsing('berries')],
  ['rice', idsOfKind('grain')],
  ['potato', idsUsing('potato')],
  ['tomato, feta', ['huevos-rancheros', 'shakshuka']],
  ['peppers', ['menemen', 'shakshuka', 'egg-muffins']],
  ['soup in 15 min', ['egg-drop-soup']],
  ['feta wit', idsUsing('feta')],
  ['egg', all],
  ['egss', all],
  ['recipes', all],
])('%j finds just its dishes', (query, ids) => expect(sorted(find(query))).toEqual(sorted(ids)));

test('cheese is in seven dishes', () => expect(find('cheese')).toHaveLength(7));

test('a dessert is no sauce', () => {
  expect(find('dessert')).toEqual(expect.arrayContaining(['creme-caramel', 'meringues']));
  expect(find('dessert')).not.toContain('mayonnaise');
});

test('a word that is in the book is not taken for a typo', () => {
  expect(find('mint')).toEqual(idsUsing('mint'));
  expect(find('dill')).toEqual(idsUsing('dill'));
});

test.each([
  ['cooked shrimp', 'shrimp'],
  ['fresh spinach', 'spinach'],
  ['leftover ham', 'ham'],
  ['left over ham', 'ham'],
  ['free range egg', 'egg'],
  ['grated cheese', 'cheese'],
  ['what can I make with 2 large potatoes', 'potatoes'],
  ['how long to boil eggs', 'boil eggs'],
  ['classic omelette for two', 'omelette'],
  ['eggs w/ feta', 'eggs and feta'],
])('%j is read as %j', (query, plain) => {
  expect(find(query)).toEqual(find(plain));
  expect(find(query)).not.toEqual([]);
});

test.each([
  ['15 min', 15],
  ['30 min', 30],
  ['10min', 10],
  ['20-minute recipes', 20],
  ['15 minute meals', 15],
  ['ready in 20', 20],
  ['under 25', 25],
  ['nothing over 25 min', 25],
  ['no more than ten minutes', 10],
  ['45 mins or less', 45],
  ['half an hour', 30],
  ['½ hr', 30],
  ['1 h 10 min', 70],
])('%j is a limit of %i minutes', (query, minutes) => {
  expect(find(query)).toEqual(
    recipes.filter((each) => each.totalMinutes <= minutes).map(({ id }) => id),
  );
  expect(said(query)).toBe(`Ready in ${minutes} min or less.`);
});

test.each([
  ['over 30 min', 30],
  ['more than 1 hour', 60],
])('%j is over %i minutes', (query, minutes) => {
  expect(find(query)).toEqual(
    recipes.filter((each) => each.totalMinutes > minutes).map(({ id }) => id),
  );
  expect(said(query)).toBe(`These take over ${minutes} min.`);
});

test.each([
  ...['cream cheese', 'garlic salt'],
  ...['zzz', '.*', '[(', '寿司', '🍣', 'constructor', '__proto__', 'salmon', 'black sauce'],
])('%j finds nothing', (query) => expect(find(query)).toEqual([]));

test('only the beginning of a pasted page is read', () => {
  expect(find(`${'feta '.repeat(200_000)}zzz`)).toEqual(find('feta'));
  expect(find(`${' '.repeat(100_000)}feta`)).toEqual(find('feta'));
  expect(find('x'.repeat(1_000_000))).toEqual([]);
});

describe('over the whole book', () => {
  const namesOf = ({ name, usName = name, otherNames, substitutes, kind }) => [
    name,
    usName,
    kind,
    ...otherNames,
    ...substitutes,
  ];
  const foodName = fc.constantFrom(...Object.values(foods).map(({ name }) => name));
  const dish = fc.constantFrom(...recipes);

  test.each(recipes)('$id is found by every name that it or its foods have', (recipe) => {
    expect(find(recipe.title)[0]).toBe(recipe.id);
    const foodNames = recipe.ingredients.flatMap(({ name, food }) => [
      name,
      ...namesOf(foods[food]),
    ]);
    const missed = [...recipe.otherNames, ...foodNames].filter(
      (name) => !find(name).includes(recipe.id),
    );
    expect(missed).toEqual([]);
  });

  test('a dish stays in the list at every letter of its title', () => {
    const begun = recipes.flatMap(({ id, title }) =>
      [...title].map((_, at) => ({ id, typed: title.slice(0, at + 1) })),
    );
    expect(begun.filter(({ id, typed }) => !find(typed).includes(id))).toEqual([]);
  });

  test('case, accents and stray spaces change nothing', () =>
    holds(
      fc.oneof(
        foodName,
        dish.map(({ title }) => title),
      ),
      fc.constantFrom('  ', '\t', '\u00a0', ' \n'),
      (name, gap) => {
        const typed = name.replace(/e/g, 'é').toUpperCase().replace(/ /g, gap);
        expect(find(gap + typed + gap)).toEqual(find(name));
      },
    ));

  test('two foods find the dishes that each finds', () =>
    holds(foodName, foodName, fc.constantFrom(' and ', ' with ', ', '), (one, other, joint) => {
      const withOther = find(other);
      expect(sorted(find(one + joint + other))).toEqual(
        sorted(find(one).filter((id) => withOther.includes(id))),
      );
    }));

  test('a stray letter in a title is forgiven', () =>
    holds(dish, fc.nat(), ({ id, title }, place) => {
      const [longest] = title.split(/[ -]/).sort((a, b) => b.length - a.length);
      const at = place % longest.length;
      const typed = title.replace(longest, `${longest.slice(0, at)}x${longest.slice(at)}`);
      expect(find(typed)).toContain(id);
    }));

  test('any text gives each dish at most once', () =>
    holds(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const found = find(query);
      expect(sorted(found)).toEqual(sorted(all.filter((id) => found.includes(id))));
    }));
});
