import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { moveTimer, setTimeLeft } from '@/domain/timers/moves';
import { cookedSeconds, startTimer } from '@/domain/timers/timer';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';

const pot = (...levels) => ({ size: 'M', start: 'fridge', levels });
const messages = (phone) => phone.toasts().map(({ message }) => message);

async function boil(phone, ...levels) {
  phone.app.timers.startPot(pot(...levels));
  await phone.relaunch(900_000);
  for (const { id } of phone.timers()) phone.app.timers.move(id, 'stop');
}

describe('taste', () => {
  test.each([
    ['tooSoft', 465, 'Jammy now takes 7:45.'],
    ['justRight', 450, 'Jammy stays at 7:30.'],
    ['tooFirm', 435, 'Jammy now takes 7:15.'],
  ])('%s gives tomorrow’s egg %i s, once', async (verdict, seconds, answer) => {
    const phone = await launchedPhone();
    await boil(phone, 3);
    await phone.relaunch(86_400_000);
    phone.app.boiling.rate(verdict);
    phone.app.boiling.rate(verdict);
    expect(messages(phone)).toEqual([answer]);
    expect(phone.app.timers.startPot(phone.state().recentPots[0]).durationSec).toBe(seconds);
  });

  test('stops at its limit, and says so', async () => {
    const phone = await launchedPhone();
    phone.app.boiling.setConditions({ tasteSec: 120 });
    await boil(phone, 3);
    phone.app.boiling.rate('tooSoft');
    expect(phone.state().boil.tasteSec).toBe(120);
    expect(messages(phone).at(-1)).toMatch(/stays at 9:30, which is its limit/);
  });

  test('is asked once a pot, not for an egg closed early, and not after the next start', async () => {
    const phone = await launchedPhone();
    phone.app.timers.move(phone.app.timers.startPot(pot(3)).id, 'close');
    expect(phone.state().eggToRate).toBeNull();

    phone.app.timers.startPot(pot(2, 6));
    await phone.clock.advance(900_000);
    for (const { id } of phone.timers()) {
      phone.app.timers.move(id, 'stop');
      phone.app.boiling.rate('tooSoft');
    }
    expect(phone.state().boil.tasteSec).toBe(15);

    await boil(phone, 3);
    phone.app.timers.startPot(pot(3));
    expect(phone.state().eggToRate).toBeNull();
  });
});

test('the last three different pots are kept, the latest first', async () => {
  const phone = await launchedPhone();
  for (const levels of [[1], [3], [6, 2], [7], [2, 6]]) phone.app.timers.startPot(pot(...levels));
  expect(phone.state().recentPots).toEqual([pot(2, 6), pot(7), pot(3)]);
});

test('a second pot is numbered, on its alert too', async () => {
  const phone = await launchedPhone();
  phone.app.timers.startPot(pot(2));
  await phone.clock.advance(60_000);
  phone.app.timers.startPot(pot(2, 6));
  await settle();
  expect(phone.timers().map(({ label }) => label)).toEqual([
    'Soft egg',
    'Soft egg 2',
    'Firm egg 2',
  ]);
  expect(phone.system.scheduled()[1].label).toBe('Take out the Soft eggs from pot 2');
});

test('a pot’s eggs and badges are announced once, when it is over, across a relaunch', async () => {
  const phone = await launchedPhone();
  const first = phone.app.timers.startPot(pot(2, 6));
  await phone.clock.advance(375_000);
  phone.app.timers.move(first.id, 'stop');
  expect([phone.state().progress.eggs, messages(phone)]).toEqual([2, []]);
  await phone.relaunch(300_000);
  phone.app.timers.move(phone.timers()[0].id, 'stop');
  expect(messages(phone)).toEqual(['+4 eggs. New badge: On the boil']);
});

test('an egg that Undo brings back to a pot that is over announces only itself', async () => {
  const phone = await launchedPhone();
  const first = phone.app.timers.startPot(pot(2, 6));
  await phone.clock.advance(375_000);
  phone.app.timers.move(first.id, 'stop');
  phone.app.timers.move(phone.timers()[0].id, 'close');
  phone.undoToast().undo();
  await phone.clock.advance(300_000);
  phone.app.timers.move(phone.timers()[0].id, 'stop');
  expect([phone.state().progress.eggs, messages(phone)]).toEqual([4, ['+2 eggs']]);
});

describe('the time that an egg has cooked', () => {
  const egg = () => startTimer({ durationSec: 450 }, 'id', 0);

  test('keeps its overtime at +1 min, and takes in a Start that came late', () => {
    expect(cookedSeconds(moveTimer(egg(), 'extend', 690_000).timer, 690_000)).toBe(690);
    expect(cookedSeconds(setTimeLeft(egg(), 390, 0), 0)).toBe(60);
  });

  test('never goes back, short of a Restart', () => {
    const move = fc.oneof(
      fc.constantFrom('pause', 'resume', 'extend'),
      fc.integer({ min: 1, max: 900 }),
    );
    const property = fc.property(fc.array(fc.tuple(fc.nat(400_000), move)), (moves) => {
      let [timer, now, cooked] = [egg(), 0, 0];
      for (const [wait, each] of moves) {
        now += wait;
        timer =
          typeof each === 'string'
            ? moveTimer(timer, each, now).timer
            : setTimeLeft(moveTimer(timer, 'resume', now).timer, each, now);
        expect(cookedSeconds(timer, now)).toBeGreaterThanOrEqual(cooked);
        cooked = cookedSeconds(timer, now);
      }
    });
    fc.assert(property, { seed: 13 });
  });
});
