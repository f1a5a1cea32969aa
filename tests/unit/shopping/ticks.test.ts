import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addToShoppingList, listedDishes, shoppingListOf } from '@/application/shopping';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';
import { logDish } from '../storage/samples';

const DAY = 86_400_000;

const linesOn = (phone) => shoppingListOf(phone.state()).flatMap(({ lines }) => lines);
const tickedOn = (phone) => linesOn(phone).flatMap(({ foodId, ticked }) => (ticked ? foodId : []));
const dishesOn = (phone) => listedDishes(phone.state().dishes).map(({ recipe }) => recipe.id);

async function shopping(ids, bought = [], options = {}) {
  const phone = await launchedPhone(options);
  for (const id of ids) addToShoppingList(phone.app, id);
  phone.app.dishes.setBought(bought, true);
  return phone;
}

test('a dish that needs more of a ticked line unticks it, until the dish is removed', async () => {
  const phone = await shopping(['scrambled-eggs'], ['egg', 'chives', 'black-pepper']);
  addToShoppingList(phone.app, 'fried-eggs');
  expect(tickedOn(phone)).toEqual(['chives', 'black-pepper']);
  phone.app.dishes.setOnShoppingList('fried-eggs', false);
  expect(tickedOn(phone)).toEqual(['chives', 'egg', 'black-pepper']);
});

test('a tick that a later dish leaves standing outlasts the first dish', async () => {
  const phone = await shopping(['hollandaise'], ['egg']);
  addToShoppingList(phone.app, 'meringues');
  await logDish(phone, { recipeId: 'hollandaise' });
  expect([dishesOn(phone), tickedOn(phone)]).toEqual([['meringues'], ['egg']]);
});

test('more servings untick only the lines that then show more', async () => {
  const phone = await shopping(['shakshuka']);
  phone.app.dishes.setServings('shakshuka', 3);
  phone.app.dishes.setBought(['egg', 'onion', 'tinned-tomatoes'], true);
  phone.app.dishes.setServings('shakshuka', 4);
  expect(tickedOn(phone)).toEqual(['onion', 'tinned-tomatoes']);
  phone.app.dishes.setServings('shakshuka', 1);
  expect(tickedOn(phone)).toEqual(['onion', 'egg', 'tinned-tomatoes']);
});

test('oil for deep-frying unticks a spoonful, but salt to taste does not', async () => {
  const phone = await shopping(['egg-curry'], ['vegetable-oil', 'salt']);
  for (const id of ['scotch-eggs', 'deviled-eggs']) addToShoppingList(phone.app, id);
  expect(tickedOn(phone)).toEqual(['salt']);
});

test('Stop cooking takes a dish off, and Undo gives back its place and ticks', async () => {
  const phone = await shopping(['pancakes', 'shakshuka'], ['egg', 'maple-syrup']);
  const before = [dishesOn(phone), linesOn(phone)];
  phone.app.cooking.stopCooking('pancakes');
  expect([dishesOn(phone), tickedOn(phone)]).toEqual([['shakshuka'], ['egg']]);
  phone.app.toasts.store.getState().undo();
  expect([dishesOn(phone), linesOn(phone)]).toEqual(before);
});

test('a dish lapses 7 days after the last tick, and leaves no tick for the next list', async () => {
  const phone = await shopping(['pancakes']);
  await phone.relaunch(6 * DAY);
  phone.app.dishes.setBought(['egg'], true);
  await phone.relaunch(6 * DAY);
  expect(tickedOn(phone)).toEqual(['egg']);
  await phone.relaunch(DAY);
  expect(dishesOn(phone)).toEqual([]);
  addToShoppingList(phone.app, 'pancakes');
  expect(tickedOn(phone)).toEqual([]);
});

test('a removed dish has its ticks after Undo, but not when it is added anew', async () => {
  const phone = await shopping(['pancakes'], ['egg']);
  phone.app.dishes.setOnShoppingList('pancakes', false);
  phone.app.dishes.setOnShoppingList('pancakes', true);
  expect(tickedOn(phone)).toEqual(['egg']);
  phone.app.dishes.setOnShoppingList('pancakes', false);
  addToShoppingList(phone.app, 'pancakes');
  expect(tickedOn(phone)).toEqual([]);
});

test('a ticked line never shows more than the cook last ticked, nor follows an untick', async () => {
  const ids = ['french-omelette', 'pancakes', 'meringues'];
  const move = fc.tuple(
    fc.constantFrom('tap', 'tap', 'removeOrUndo', 'removeOrUndo', 'add', 'count'),
    fc.constantFrom(...ids),
    fc.integer({ min: 1, max: 8 }),
  );
  const holds = fc.asyncProperty(fc.array(move, { minLength: 25 }), async (moves) => {
    const phone = await shopping(ids);
    const { dishes } = phone.app;
    const eggs = () => linesOn(phone).find(({ foodId }) => foodId === 'egg');
    let inBasket = 0;
    for (const [kind, id, servings] of moves) {
      const [before, isListed] = [eggs(), dishesOn(phone).includes(id)];
      if (kind === 'removeOrUndo') dishes.setOnShoppingList(id, !isListed);
      if (kind === 'add' && !isListed) addToShoppingList(phone.app, id);
      if (kind === 'count') dishes.setServings(id, servings);
      if (kind === 'tap' && before) {
        dishes.setBought(['egg'], !before.ticked);
        inBasket = before.ticked ? 0 : before.amounts[0].quantity;
      }
      const after = eggs();
      expect(after?.ticked ? after.amounts[0].quantity : 0).toBeLessThanOrEqual(inBasket);
    }
  });
  await fc.assert(holds, { seed: 22, numRuns: 40 });
});

test('two tabs keep each other’s dishes and ticks', async () => {
  const entries = new Map();
  const first = await shopping(['pancakes'], [], { entries });
  await settle();
  const second = await launchedPhone({ entries });
  first.app.dishes.setBought(['maple-syrup'], true);
  addToShoppingList(first.app, 'meringues');
  second.app.dishes.setBought(['milk'], true);
  addToShoppingList(second.app, 'shakshuka');
  await settle();
  await first.relaunch();
  expect(dishesOn(first)).toEqual(['pancakes', 'shakshuka', 'meringues']);
  expect(tickedOn(first)).toEqual(['milk', 'maple-syrup']);
});
