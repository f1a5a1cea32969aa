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
  await cook.tap('Share the ingredients');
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
