import { expect, test } from '@jest/globals';
import { launch } from './support/cook';

const containing = expect.stringContaining;

test('a dish is found, scaled, read, cooked and logged, all offline', async () => {
  const cook = await launch({ online: false });
  const { shared, system } = cook.phone;
  await cook.openTab('Recipes');
  await cook.type('Search recipes', 'french toast');
  await cook.tap('Filters');
  expect(cook.title()).toBe('Filters');
  await cook.tap('Mains');
  await cook.tap('Done');
  expect(cook.reads()).toContain('No recipe matches');
  await cook.tap('Mains');
  await cook.tap('French toast');

  expect(cook.get('checkbox', '2 eggs')).not.toBeChecked();
  await cook.tap('More servings');
  await cook.tap('More servings');
  await cook.tap('4 eggs');
  expect(cook.reads()).toContainEqual(containing('Crack 4 eggs'));
  await cook.tap('Share ingredients');
  expect(shared).toEqual([expect.stringMatching(/4\seggs/)]);
  await cook.tap('Compact');
  expect(cook.reads('alert')).toEqual([]);
  await cook.scrollToEnd();
  expect(cook.reads('alert')).toEqual(['5 eggs earned. New badge: First crack']);

  await cook.relaunch({ path: '/recipes/french-toast' });
  expect(cook.get('radio', 'Compact')).toBeChecked();
  expect(cook.get('checkbox', '4 eggs')).toBeChecked();
  expect(cook.reads()).toContainEqual(expect.stringMatching(/^Soak .* turning once\.$/));
  await cook.tap('Start timer');
  await cook.tap('Start timer');
  expect(system.scheduled()).toHaveLength(2);

  await cook.tap('I made this');
  expect(cook.reads()).toContain('Saving closes these timers: Soak the bread, First side');
  await cook.type('Note', 'More cinnamon next time');
  await cook.tap('Save');
  expect(cook.title()).toBe('Progress');
  expect(cook.reads()).toEqual(
    expect.arrayContaining(['15 eggs', '1 of 41 recipes read', 'More cinnamon next time']),
  );
  expect([system.alerts.size, system.countdowns.size]).toEqual([0, 0]);

  await cook.tap('First crack');
  expect(cook.title()).toBe('First crack');
  expect(cook.reads()).toContainEqual(containing('Unlocked on'));
});

test.each([
  ['shakshuka', '5', 'Enough for 2 servings. Uses 4, 1 left.'],
  ['deviled-eggs', '24', 'Enough for 8 servings. Uses 16, 8 left.'],
  ['scotch-eggs', '6', 'Enough for 5 servings. Uses 6, none left.'],
])('%s for the %s eggs at hand', async (id, eggs, answer) => {
  const cook = await launch({ path: `/recipes/${id}` });
  await cook.tap('I have');
  await cook.type('Eggs I have', eggs);
  expect(cook.reads()).toContain(answer);
});

test('spare whites open the meringues for that many, unless those are being made', async () => {
  const cook = await launch({ path: '/recipes/hollandaise' });
  await cook.tap('Fewer servings');
  await cook.tap('Leaves 1 white');
  expect(cook.reads()).toContain('1 egg white, at room temperature');

  await cook.tap('Back');
  for (let taps = 0; taps < 5; taps++) await cook.tap('More servings');
  await cook.tap('Leaves 6 whites');
  expect(cook.reads()).toEqual(
    expect.arrayContaining([
      '6 egg whites, at room temperature',
      'About 192 g of white, as in 7 small eggs',
      containing('1 tbsp is 15 ml'),
    ]),
  );

  await cook.tap('Start cooking');
  await cook.tap('Back');
  await cook.tap('More servings');
  await cook.tap('Leaves 7 whites');
  expect(cook.reads()).toContain('6 egg whites, at room temperature');
});

test('spare whites that change a dish on the shopping list say so, with Undo', async () => {
  const cook = await launch({ path: '/recipes/meringues' });
  for (const name of ['More servings', 'Add to shopping list']) await cook.tap(name);
  await cook.open('/recipes/hollandaise');
  for (const name of ['Fewer servings', 'Leaves 1 white']) await cook.tap(name);
  expect(cook.reads()).toContain('Your shopping list now has Meringues for 1, not 3.');
  await cook.tap('Undo');
  expect(cook.reads()).toContain('3 egg whites, at room temperature');
});

test('the switch in Settings rewords an open recipe, which is then shared whole', async () => {
  const cook = await launch({ path: '/recipes/french-omelette' });
  for (let taps = 0; taps < 5; taps++) await cook.tap('More servings');
  expect(cook.reads()).toContainEqual(containing('pasteurised'));
  await cook.open('/settings');
  await cook.tap('US');
  await cook.tap('Back');
  expect(cook.reads()).toContainEqual(containing('pasteurized'));
  expect(cook.reads()).toContainEqual(containing('½ cup + 2 tbsp of the beaten egg'));
  await cook.tap('Share recipe');
  expect(cook.phone.shared).toEqual([
    expect.stringMatching(
      /^French omelette, 7 servings\n.*pasteurized.*• 21 eggs.*Round 7 of 7.*To finish/s,
    ),
  ]);
  await cook.open('/recipes/pancakes');
  await cook.tap('More servings');
  expect(cook.reads()).toContain('a scant ½ tsp fine salt');
});
