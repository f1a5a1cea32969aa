import fc from 'fast-check';
import { expect, test } from 'vitest';
import families from '@/content/foodFamilies.json';
import { foods } from '@/content/foods';
import { all, allBut, find, holds, idsOfKind, idsUsing, idsWhere, said } from './book';

const WAYS = [
  ...['no X', 'without X', 'X-free', 'X free', '-X', '–X', 'egg -X', 'egg,-X', 'non-X', 'not X'],
  ...['w/o X', 'witout X', 'with out X', 'with no X', 'free from X', 'anything but X', 'except X'],
  ...['X allergy', 'allergic to X', 'X intolerant', 'I can’t eat X', 'no dishes with X'],
  ...['doesn’t contain X', 'nothing with X', 'hold the X', 'NO X PLEASE'],
  ...['no X at all', 'ran out of X', 'no X products'],
];

test.each([...WAYS, 'Xless', 'Xfree'])('%j leaves the 34 dishes without cheese', (way) => {
  const found = find(way.replace('X', 'cheese'));
  expect(found).toHaveLength(34);
  expect(found.filter((id) => idsOfKind('cheese').includes(id))).toEqual([]);
});

const withMeat = idsWhere(({ meatFree }) => !meatFree);
const named = (pattern) => idsWhere(({ name }) => pattern.test(name));

test.each([
  ['dairy free', named(/butter|milk|cream|yoghurt/).concat(idsOfKind('cheese'))],
  ['lactose intolerant', idsOfKind('dairy', 'cheese')],
  ['milk allergy', idsOfKind('dairy', 'cheese')],
  ['allergic to cow’s milk', idsOfKind('dairy', 'cheese')],
  ['my son is allergic to sesame', named(/sesame/)],
  ['no meat', withMeat],
  ['meatless', withMeat],
  ['vegetarian', withMeat],
  ['no seafood', idsUsing('prawn', 'dashi')],
  ['no poultry', named(/chicken/)],
  ['no pork', idsUsing('ham', 'lardons', 'guanciale', 'sausage-meat')],
  ['soya free', named(/soy/)],
  ['no sesame seeds', named(/sesame/)],
  ['no corn', named(/corn/)],
  ['not spicy', named(/chilli|jalapeño|pul biber|cayenne/)],
  ['no peppers', idsUsing('red-pepper', 'green-pepper', 'jalapeno')],
  ['wheat free', named(/flour|pastry|soy sauce/).concat(idsOfKind('bread', 'pasta'))],
  ['no yolks', idsUsing('egg', 'egg-yolk')],
  ['no eggs yolks', idsUsing('egg', 'egg-yolk')],
  ['no mayo', [...idsUsing('mayonnaise'), 'mayonnaise']],
  ['no mayonnaise', [...idsUsing('mayonnaise'), 'mayonnaise']],
  ['no bacon', idsUsing('lardons')],
  ['without onion garlic', named(/onion|garlic/)],
  ['no ground pepper', idsUsing('black-pepper', 'white-pepper')],
  ['vegan', all],
])('%j leaves out just its dishes', (query, ids) => expect(find(query)).toEqual(allBut(ids)));

test('a line names what was left out, and points to the labels', () => {
  expect(said('no onion')).toBe(
    'Left out: dishes that list onion or spring onion. Check the labels of bought foods.',
  );
  expect(said('diary free')).toMatch(
    /^Searched for “dairy”.*butter.*feta.*whole milk\. Check the labels/,
  );
  expect(said('no milk')).toContain('type “dairy-free”');
});

test('a substitute leaves nothing out', () => {
  expect(find('no honey')).toEqual(all);
  expect(said('no honey')).toContain('No dish lists that.');
});

test.each([
  ...['gluten free', 'no nuts', 'nut-free', 'peanut allergy', 'fat free', 'no alcohol', 'no yeast'],
  'no raw egg',
  ...['not raw', 'not boiled', 'no oven', 'no avo', 'gluten and dairy free', 'no cheese or nuts'],
  ...['pancakes or soup without gluten', 'dairy-free, no nuts', 'no peanut butter'],
])('for %j the book says that it cannot tell', (query) => {
  expect(find(query)).toEqual([]);
  expect(said(query)).toContain('does not know which dishes are free of');
});

test.each([
  ['no cheese omelette', 'omelette', 'cheese'],
  ['omelette dairy free', 'omelette', 'dairy'],
  ['cheese-free tomato', 'tomato', 'cheese'],
  ['no milk, with cheese', 'cheese', 'milk'],
  ['no milk scrambled eggs', 'scrambled eggs', 'milk'],
  ['no cheese, quick', 'quick', 'cheese'],
  ['ham or bacon without cheese', 'ham or bacon', 'cheese'],
  ['eggs for dinner dairy free', 'eggs for dinner', 'dairy'],
  ['tomato 30 min dairy free', 'tomato 30 min', 'dairy'],
])('%j is %j less %s', (query, wanted, refused) => {
  expect(find(query)).toEqual(find(wanted).filter((id) => find(`no ${refused}`).includes(id)));
  expect(find(query)).not.toEqual([]);
});

const namings = Object.entries(foods).flatMap(([id, { name, usName = name, kind, otherNames }]) =>
  [name, usName, kind, ...otherNames].map((text) => ({ id, text })),
);
const kept = (query, ...refused) => find(query).filter((id) => idsUsing(...refused).includes(id));

test('no name of a food keeps a dish that lists it', () =>
  expect(namings.filter(({ id, text }) => kept(`no ${text}`, id).length > 0)).toEqual([]));

test('nor does any way of refusing it', () =>
  holds(fc.constantFrom(...namings), fc.constantFrom(...WAYS), ({ id, text }, way) => {
    expect(kept(way.replace('X', text), id)).toEqual([]);
  }));

test('a refusal covers its whole list', () =>
  holds(
    fc.constantFrom(...namings),
    fc.constantFrom(...namings),
    fc.constantFrom('no 1 or 2', 'without 1, 2', '-1 -2', '1 and 2 free', '1 free no 2'),
    (one, other, way) => {
      const query = way.replace('1', one.text).replace('2', other.text);
      expect(kept(query, one.id, other.id)).toEqual([]);
    },
  ));

test('every food of a family is one that some dish lists', () =>
  expect(
    families
      .flatMap((family) => family.foods)
      .filter((food) => find(food).length === 0 || said(food)),
  ).toEqual([]));
