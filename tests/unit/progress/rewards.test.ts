import fc from 'fast-check';
import { expect, test } from 'vitest';
import { badges } from '@/content/badges';
import { levelOf, NO_PROGRESS } from '@/domain/progress/progress';
import { reward } from '@/domain/progress/rewards';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [250, 3],
])('%i eggs are level %i', (eggs, level) => expect(levelOf(eggs)).toBe(level));

test('eggs add up, and a badge keeps the moment at which it was first earned', () => {
  const recipeId = fc.constantFrom('a', 'b', 'c');
  const activity = fc.oneof(
    fc.record({ type: fc.constantFrom('recipeRead', 'dishLogged'), recipeId }),
    fc.record({ type: fc.constant('eggBoiled'), level: fc.integer({ min: 1, max: 7 }) }),
  );
  fc.assert(
    fc.property(fc.array(activity, { maxLength: 60, size: 'max' }), (activities) => {
      const progress = activities.reduce(
        (before, each, index) => reward(before, each, badges, String(index)),
        NO_PROGRESS,
      );
      const of = (type) => activities.filter((each) => each.type === type);
      const distinct = (type, field) => new Set(of(type).map((each) => each[field])).size;
      const firstLog = activities.findIndex(({ type }) => type === 'dishLogged');

      expect(progress.eggs).toBe(
        5 * distinct('recipeRead', 'recipeId') +
          10 * of('dishLogged').length +
          2 * of('eggBoiled').length,
      );
      expect(progress.badges['first-plate']).toBe(firstLog < 0 ? undefined : String(firstLog));
      expect('all-seven' in progress.badges).toBe(distinct('eggBoiled', 'level') === 7);
      expect('full-basket' in progress.badges).toBe(progress.eggs >= 50);
    }),
    { seed: 12, numRuns: 300 },
  );
});

test('statistics go out only while the switch is on, under one id, without the cook’s words', async () => {
  const phone = await launchedPhone();
  const { rewards, statistics, log } = phone.app;
  rewards.markRead('fried-eggs');
  expect(phone.state().settings).toMatchObject({ statsId: null, lastSyncAt: null });

  statistics.setEnabled(true);
  const { statsId } = phone.state().settings;
  phone.app.drafts.setNote('crepes', 'A secret');
  await log.save('crepes');
  statistics.setEnabled(false);
  rewards.markRead('crepes');
  statistics.setEnabled(true);
  await settle();

  expect(phone.stats.sent).toEqual([
    {
      statsId,
      activity: { type: 'dishLogged', recipeId: 'crepes' },
      progress: { eggs: 15, level: 1, recipesRead: 1, badges: 2 },
    },
  ]);
  expect(phone.state().settings).toMatchObject({
    statsId,
    lastSyncAt: new Date(phone.clock.now()).toISOString(),
  });
});

test.each([
  ['fails', async () => false],
  ['hangs', () => new Promise(() => {})],
])('an endpoint that %s does not show', async (_, send) => {
  const phone = await launchedPhone();
  phone.stats.send = send;
  phone.app.statistics.setEnabled(true);
  expect(await phone.app.log.save('crepes')).toBe(true);
  expect(phone.app.toasts.store.getState().tone).toBe('reward');
  expect(phone.state().settings.lastSyncAt).toBeNull();
});
