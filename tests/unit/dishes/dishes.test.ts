import { describe, expect, test } from 'vitest';
import { settle } from '../../doubles/manualClock';
import { startStep } from '../../doubles/steps';
import { launchedPhone } from '../../doubles/testPhone';

const HOUR = 3_600_000;
const TOAST = 'french-toast';

async function cooking(servings = 2) {
  const phone = await launchedPhone();
  phone.app.dishes.setServings(TOAST, servings);
  phone.app.dishes.setTicked(TOAST, 'milk', true);
  return Object.assign(phone, { dish: () => phone.state().dishes[TOAST] });
}

describe('an idle dish', () => {
  test.each([
    ['closed', (phone, ms) => phone.relaunch(ms)],
    ['left open', (phone, ms) => phone.clock.advance(ms)],
  ])(
    'loses its step after 12 hours, and its servings and ticks after 7 days, with the app %s',
    async (_, wait) => {
      const phone = await cooking(5);
      phone.app.cooking.goTo(TOAST, { step: 3, round: 2 });
      await wait(phone, 12 * HOUR - 1);
      expect(phone.dish().place).toMatchObject({ step: 3, round: 2 });
      await wait(phone, 1);
      expect(phone.dish().place).toBeNull();
      await wait(phone, 156 * HOUR - 1);
      expect(phone.dish()).toMatchObject({ servings: 5, ticked: { milk: 5 } });
      await wait(phone, 1);
      expect(phone.dish()).toBeUndefined();
    },
  );

  test('is not idle while its timer is active, nor right after', async () => {
    const phone = await cooking();
    const { id } = startStep(phone.app, TOAST, 2);
    await phone.relaunch(13 * HOUR);
    phone.app.timers.move(id, 'stop');
    await phone.relaunch();
    expect(phone.dish().place).toEqual({ step: 2, round: 1, rang: true });
  });
});

describe('Stop cooking', () => {
  test('is undone whole, with its alerts, and with a timer that had +1 min', async () => {
    const phone = await cooking(6);
    const [soak] = [2, 3, 4].map((order) => startStep(phone.app, TOAST, order));
    await phone.clock.advance(125_000);
    phone.app.timers.move(soak.id, 'extend');
    const ends = () => phone.timers().map(({ id, endsAt }) => [id, endsAt]);
    const before = [ends(), phone.dish()];
    phone.app.cooking.stopCooking(TOAST);
    await phone.clock.advance(9000);
    expect([phone.timers(), phone.dish(), phone.system.alerts.size]).toEqual([[], undefined, 0]);
    phone.undoOffer().undo();
    await settle();
    expect([ends(), phone.dish()]).toEqual(before);
    expect(phone.system.scheduled()).toHaveLength(3);
  });

  test.each([
    ['begun again', (app) => app.cooking.nextStep(TOAST)],
    ['timed again', (app) => startStep(app, TOAST, 3)],
    ['set to other servings', (app) => app.dishes.setServings(TOAST, 3)],
    ['logged', (app) => app.log.save(TOAST)],
  ])('has no Undo once the dish is %s', async (_, act) => {
    const phone = await cooking(6);
    phone.app.cooking.nextStep('crepes');
    startStep(phone.app, TOAST, 2);
    phone.app.cooking.stopCooking(TOAST);
    const { undo } = phone.undoOffer();
    await act(phone.app);
    const after = phone.state();
    undo();
    expect([phone.undoOffer(), phone.message()]).toEqual([undefined, undefined]);
    expect(phone.state()).toBe(after);
  });
});

test('no message about eggs or badges interrupts a dish', async () => {
  const phone = await cooking();
  phone.app.cooking.nextStep(TOAST);
  phone.app.rewards.markRead(TOAST);
  expect([phone.state().progress.eggs, phone.message()]).toEqual([5, undefined]);
});
