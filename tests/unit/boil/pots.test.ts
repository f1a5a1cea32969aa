import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { followUpOf } from '@/application/timers/followUp';
import { donenessLevels } from '@/content/doneness';
import { offersIceBath } from '@/domain/boil/boiledPot';
import { yolkStage } from '@/domain/boil/yolkStage';
import { moveTimer } from '@/domain/timers/moves';
import { cookedSeconds, shownSeconds, startTimer } from '@/domain/timers/timer';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';

const pot = (...levels) => ({ size: 'M', start: 'fridge', levels });
const asked = (phone) => phone.state().boiledPots.flatMap(({ toRate }) => toRate?.level ?? []);
const left = (phone) => phone.timers().map((timer) => shownSeconds(timer, phone.clock.now()));

/** Waits for the soonest alarm and `lateSec` more, and stops it. */
async function stopNext(phone, lateSec = 0) {
  await phone.clock.advance((left(phone)[0] + lateSec) * 1000);
  phone.app.timers.move(phone.timers()[0].id, 'stop');
}

async function boil(phone, ...levels) {
  const { egg } = phone.app.timers.startPot(pot(...levels));
  while (phone.timers().length > 0) await stopNext(phone);
  return egg.potId;
}

describe('taste', () => {
  test.each([
    ['tooSoft', 465, 'Jammy now takes 7:45.'],
    ['justRight', 450, 'Jammy stays at 7:30.'],
    ['tooFirm', 435, 'Jammy now takes 7:15.'],
  ])('%s gives tomorrow’s egg %i s, once', async (verdict, seconds, answer) => {
    const phone = await launchedPhone();
    const potId = await boil(phone, 3);
    await phone.relaunch(86_400_000);
    expect(phone.app.boiling.rate(potId, verdict)).toBe(answer);
    expect(phone.app.boiling.rate(potId, verdict)).toBeUndefined();
    expect(phone.app.timers.startPot(phone.state().recentPots[0]).durationSec).toBe(seconds);
  });

  test('stops at its limit, and says so', async () => {
    const phone = await launchedPhone();
    phone.app.boiling.adjust({ tasteSec: 120 });
    const answer = phone.app.boiling.rate(await boil(phone, 3), 'tooSoft');
    expect(phone.state().boil.tasteSec).toBe(120);
    expect(answer).toMatch(/stays at 9:30, which is its limit/);
  });

  test('is asked about a pot’s first egg that had its own time, until the next pot starts', async () => {
    const phone = await launchedPhone();
    phone.app.timers.startPot(pot(1, 3, 6));
    for (const lateSec of [61, 60, 0]) await stopNext(phone, lateSec);
    expect(asked(phone)).toEqual([3]);
    phone.app.timers.startPot(pot(3));
    expect(asked(phone)).toEqual([]);
  });

  const moves =
    (...all) =>
    (timers, id) =>
      all.forEach((move) => timers.move(id, move));
  const edits =
    (...all) =>
    (timers, id) =>
      all.forEach((secondsLeft) => timers.edit(id, { label: '', secondsLeft }));

  test.each([
    ['was given a minute', moves('extend'), []],
    ['was paused', moves('pause', 'resume'), []],
    ['was restarted', moves('restart'), []],
    ['was edited to more than its time', edits(600), []],
    ['went in before Start', edits(400), [3]],
    ['had a mistyped time put right', edits(4200, 420), [3]],
  ])('about an egg that %s', async (_, act, levels) => {
    const phone = await launchedPhone();
    act(phone.app.timers, phone.app.timers.startPot(pot(3)).id);
    await stopNext(phone);
    expect(asked(phone)).toEqual(levels);
  });

  test('is not asked about an egg that the clamp held, or that was closed early', async () => {
    const phone = await launchedPhone();
    phone.app.timers.startPot({ size: 100, start: 'fridge', levels: [7] });
    await stopNext(phone);
    expect(asked(phone)).toEqual([]);
    phone.app.timers.move(phone.app.timers.startPot(pot(3)).id, 'close');
    expect(asked(phone)).toEqual([]);
  });
});

describe('a late start', () => {
  test.each([
    [true, [335, 410, 590]],
    [false, [335, 450, 630]],
  ])('takes 40 s off the whole pot: %s', async (wholePot, times) => {
    const phone = await launchedPhone();
    const { id } = phone.app.timers.startPot(pot(2, 3, 6));
    phone.app.timers.startPot(pot(2));
    phone.app.timers.edit(id, { label: '', secondsLeft: 335, wholePot });
    expect(left(phone)).toEqual([...times, 375]);
  });

  test('is not read into more time for an overdue egg, whose overtime moves nothing', async () => {
    const phone = await launchedPhone();
    const { id } = phone.app.timers.startPot(pot(2, 6));
    await phone.clock.advance((375 + 90) * 1000);
    phone.app.timers.edit(id, { label: '', secondsLeft: 15, wholePot: true });
    expect(left(phone)).toEqual([15, 180]);
    expect(cookedSeconds(phone.timers()[0], phone.clock.now())).toBe(465);
  });

  test('leaves a paused egg, and rings one that it takes past zero, on a locked phone too', async () => {
    const phone = await launchedPhone();
    phone.app.timers.startPot(pot(2, 3, 6));
    const [soft, jammy, firm] = phone.timers();
    phone.app.timers.move(jammy.id, 'pause');
    await settle();
    phone.app.timers.edit(firm.id, { label: '', secondsLeft: 250, wholePot: true });
    await settle();
    expect(left(phone)).toEqual([-5, 450, 250]);
    expect(phone.sound.sounding).toBe(true);
    expect([...phone.system.alerts.values()]).toContainEqual(
      expect.objectContaining({ timerId: soft.id, fireAt: phone.clock.now() - 5000 }),
    );
  });
});

describe('the ice bath', () => {
  test('is offered by the last egg’s alarm, and stops every egg of that pot', async () => {
    const phone = await launchedPhone();
    const { egg } = phone.app.timers.startPot(pot(2, 6));
    await phone.clock.advance(630_000);
    const offers = phone.timers().map((timer) => followUpOf(phone.state(), timer));
    expect(offers).toEqual([null, { kind: 'iceBath', potId: egg.potId }]);
    phone.app.timers.startIceBath(egg.potId);
    expect(phone.timers()).toMatchObject([{ label: 'Ice bath', durationSec: 300 }]);
    expect(phone.state().boiledPots).toMatchObject([{ eggCount: 2, iceBathUntil: null }]);
  });

  test('of a second pot is numbered', async () => {
    const phone = await launchedPhone();
    const pots = [await boil(phone, 1), await boil(phone, 1)];
    expect(pots.map((id) => phone.app.timers.startIceBath(id).label)).toEqual([
      'Ice bath',
      'Ice bath 2',
    ]);
  });

  test('stays on offer for ten minutes after a plain Stop, though another pot starts', async () => {
    const phone = await launchedPhone();
    const isOffered = () =>
      offersIceBath(phone.state().boiledPots[0], phone.app.ticks.getState().now);
    await boil(phone, 3);
    phone.app.timers.move(phone.app.timers.startPot(pot(1)).id, 'close');
    await phone.relaunch(599_000);
    expect(isOffered()).toBe(true);
    await phone.clock.advance(1000);
    expect(isOffered()).toBe(false);
  });
});

test('the last three different pots are kept, the latest first', async () => {
  const phone = await launchedPhone();
  for (const levels of [[1], [3], [6, 2], [7], [2, 6]]) phone.app.timers.startPot(pot(...levels));
  expect(phone.state().recentPots).toEqual([pot(2, 6), pot(7), pot(3)]);
});

test('Undo brings no egg back beside a new pot of the same number', async () => {
  const phone = await launchedPhone();
  phone.app.timers.move(phone.app.timers.startPot(pot(3)).id, 'close');
  expect(phone.undoOffer()).toBeDefined();
  phone.app.timers.startPot(pot(3));
  expect(phone.undoOffer()).toBeUndefined();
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

test('a pot counts its eggs across a relaunch, and only a badge makes a message', async () => {
  const phone = await launchedPhone();
  phone.app.timers.startPot(pot(2, 6));
  await stopNext(phone);
  expect(phone.message()).toBe('New badge: On the boil');
  await phone.relaunch();
  await stopNext(phone);
  expect(phone.message()).toBeUndefined();
  expect(phone.state()).toMatchObject({ progress: { eggs: 4 }, boiledPots: [{ eggCount: 2 }] });
});

describe('the yolk on the dial', () => {
  test('of a Jammy 8:00 that is edited to 0:20 and then 7:15 is raw, and Jammy at the alarm', async () => {
    const phone = await launchedPhone();
    const { id, egg } = phone.app.timers.startPot({ size: 'L', start: 'fridge', levels: [3] });
    const level = () =>
      yolkStage(donenessLevels, egg, cookedSeconds(phone.timers()[0], phone.clock.now())).level;
    phone.app.timers.edit(id, { label: '', secondsLeft: 20 });
    expect(level()).toBe(2);
    phone.app.timers.edit(id, { label: '', secondsLeft: 435 });
    expect(level()).toBe(0);
    await phone.clock.advance(435_000);
    expect([phone.timers()[0].state, level()]).toEqual(['ringing', 3]);
  });

  test('follows the time in the water through any pauses and added minutes, overtime included', () => {
    const move = fc.constantFrom('pause', 'resume', 'extend');
    const property = fc.property(fc.array(fc.tuple(fc.nat(400), move)), (moves) => {
      let [timer, now, cooked] = [startTimer({ durationSec: 450 }, 'id', 0, 0), 0, 0];
      for (const [wait, each] of moves) {
        now += wait * 1000;
        if (timer.state !== 'paused') cooked += wait;
        timer = moveTimer(timer, each, now).timer;
        expect(cookedSeconds(timer, now)).toBe(cooked);
      }
    });
    fc.assert(property, { seed: 13 });
  });
});
