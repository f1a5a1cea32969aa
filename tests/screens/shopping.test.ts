import { expect, test } from '@jest/globals';
import { launch } from './support/cook';

test('two dishes are shopped for as one list, through a relaunch and a slip', async () => {
  const cook = await launch({ path: '/shopping' });
  expect(cook.reads()).toContain('Nothing to buy yet');
  for (const id of ['hollandaise', 'meringues']) {
    await cook.open(`/recipes/${id}`);
    await cook.tap('Add to shopping list');
  }
  await cook.tap('On your shopping list');
  await cook.tap('2 eggs');
  await cook.tap('1 lemon');

  await cook.relaunch();
  await cook.tap('Shopping list · 2 dishes');
  expect(cook.get('checkbox', '2 eggs')).toBeChecked();
  await cook.tap('More servings Meringues');
  expect(cook.get('checkbox', '3 eggs')).not.toBeChecked();
  await cook.tap('Remove Meringues');
  expect(cook.get('checkbox', '2 eggs')).toBeChecked();
  await cook.tap('Undo');
  await cook.tap('Share');
  expect(cook.phone.shared).toEqual([
    expect.stringMatching(/^Shopping list\n.*Meringues, 3 servings\n.*✓ 1 lemon.*• 3 eggs/s),
  ]);

  await cook.tap('Remove');
  await cook.tap('Remove');
  await cook.tap('Back');
  expect([cook.title(), cook.all('button', 'Shopping list')]).toEqual(['Home', []]);
});

test('a recipe’s tick stays while its row reads the same', async () => {
  const cook = await launch({ path: '/recipes/french-toast' });
  for (let taps = 0; taps < 3; taps++) await cook.tap('More servings');
  await cook.tap(/tsp salt/);
  await cook.tap('5 eggs');
  await cook.tap('More servings');
  expect(cook.get('checkbox', /tsp salt/)).toBeChecked();
  expect(cook.get('checkbox', '6 eggs')).not.toBeChecked();
});
