import { describe, expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { settle } from '../../doubles/manualClock';
import { startStep } from '../../doubles/steps';
import { launchedPhone, testPhone } from '../../doubles/testPhone';

const toast = findRecipe('french-toast');
const soak = toast.steps[1];
const pot = (...levels) => ({ size: 'M', start: 'room', levels });
const fill = (phone, count) =>
  Array.from({ length: count }, (_, index) => phone.app.timers.startCustom('', 100 + index));

describe('starting', () => {
  test('a pot starts one timer per level from one instant, each naming its eggs', async () => {
    const phone = await launchedPhone();
    const first = phone.app.timers.startPot(pot(6, 2));
    await settle();
    expect(first.label).toBe('Soft egg');
    expect(phone.system.scheduled()).toMatchObject([
      {
        fireAt: phone.clock.now() + 315_000,
        label: 'Take out the Soft eggs',
        body: 'Straight into the ice bath.',
      },
      { fireAt: phone.clock.now() + 570_000, label: 'Take out the Firm eggs' },
    ]);
  });

  test('a pot that would pass the limit starts nothing', async () => {
    const phone = await launchedPhone();
    fill(phone, 9);
    expect(phone.app.timers.startPot(pot(1, 2))).toBeUndefined();
    expect([phone.timers().length, phone.state().recentPots]).toEqual([9, []]);
    expect(phone.message()).toBe('Close a timer to add another.');
  });

  test('the limit’s message goes with the next start that works', async () => {
    const phone = await launchedPhone();
    fill(phone, 9);
    phone.app.timers.startPot(pot(1, 2));
    fill(phone, 1);
    expect(phone.message()).toBeUndefined();
  });

  test('a timer that has started is kept, though another tab filled the list meanwhile', async () => {
    const phone = await launchedPhone();
    fill(phone, 9);
    await settle();
    const stored = JSON.parse(phone.storage.entries.get('kitchen'));
    stored.timers.push({ ...stored.timers[0], id: 'from-the-other-tab' });
    phone.storage.entries.set('kitchen', JSON.stringify(stored));
    const [{ id }] = fill(phone, 1);
    await phone.relaunch();
    expect(
      phone
        .timers()
        .slice(9)
        .map((timer) => timer.id),
    ).toEqual(['from-the-other-tab', id]);
  });

  test('the last four different timers are offered again', async () => {
    const phone = await launchedPhone();
    for (const label of ['a', 'b', 'Rice', 'c', 'd', 'rice'])
      phone.app.timers.startCustom(label, 60);
    await phone.relaunch();
    expect(phone.state().recentTimers.map(({ label }) => label)).toEqual(['rice', 'd', 'c', 'b']);
  });

  test('a step started twice has one timer, unless it is another batch', async () => {
    const phone = await launchedPhone();
    phone.app.dishes.setServings(toast.id, 4);
    for (const round of [undefined, undefined, 2]) startStep(phone.app, toast.id, 2, round);
    expect(phone.timers().map(({ label }) => label)).toEqual([
      soak.timerLabel,
      `${soak.timerLabel} 2`,
    ]);
  });

  test('permission is asked at the first start, with the timer running, and only once', async () => {
    const phone = testPhone();
    Object.assign(phone.system, { permission: 'unasked', answer: 'unasked' });
    await phone.launch();
    expect(phone.system.calls).not.toContain('requestPermission');
    fill(phone, 2);
    await settle();
    expect(phone.system.calls.filter((call) => call === 'requestPermission')).toHaveLength(1);
    expect(phone.timers()).toMatchObject([{ state: 'running' }, { state: 'running' }]);
  });

  test('the timers that end soonest hold the countdowns that the system allows', async () => {
    const phone = await launchedPhone();
    phone.system.countdownLimit = 2;
    const holders = async () => (
      await settle(),
      [...phone.system.countdowns.values()].map(({ label }) => label).sort()
    );
    for (const [label, seconds] of [
      ['c', 300],
      ['b', 200],
    ])
      phone.app.timers.startCustom(label, seconds);
    expect(await holders()).toEqual(['b', 'c']);
    const { id } = phone.app.timers.startCustom('a', 100);
    expect(await holders()).toEqual(['a', 'b']);
    phone.app.timers.move(id, 'close');
    expect(await holders()).toEqual(['b', 'c']);
  });

  test('alerts that keep failing are reported, and tried until they stand', async () => {
    let broken = true;
    const carry = async (call, name) =>
      broken && name === 'schedule' ? Promise.reject(new Error()) : call();
    const phone = await launchedPhone({ carry });
    fill(phone, 1);
    await phone.clock.advance(5000);
    expect(phone.app.session.getState().alertsFailing).toBe(true);
    broken = false;
    await phone.clock.advance(16_000);
    expect([phone.app.session.getState().alertsFailing, phone.system.alerts.size]).toEqual([
      false,
      1,
    ]);
  });
});

describe('Undo', () => {
  test('several Restarts undo to the time before the first', async () => {
    const phone = await launchedPhone();
    const [{ id, endsAt }] = fill(phone, 1);
    for (const wait of [30_000, 200, 3000, 9000]) {
      await phone.clock.advance(wait);
      phone.app.timers.move(id, 'restart');
    }
    phone.undoOffer().undo();
    expect(phone.timers()).toMatchObject([{ id, endsAt }]);
  });

  test('in a message is for the latest move, for ten seconds', async () => {
    const phone = await launchedPhone();
    const [first, second] = fill(phone, 2);
    for (const { id } of [first, second]) phone.app.timers.move(id, 'close');
    await phone.clock.advance(9999);
    expect(phone.message()).toBe(`Closed: ${second.label}`);
    expect([phone.undoOffer(first.id), !!phone.undoOffer(second.id)]).toEqual([undefined, true]);
    await phone.clock.advance(1);
    expect(phone.undoOffer()).toBeUndefined();
  });

  test('in a message covers every egg of a pot that is closed, and no badge takes its place', async () => {
    const phone = await launchedPhone();
    phone.app.timers.startPot(pot(1, 3, 6));
    const [runny, ...others] = phone.timers();
    await phone.clock.advance(240_000);
    for (const { id } of others) phone.app.timers.move(id, 'close');
    phone.app.timers.move(runny.id, 'stop');
    expect(phone.message()).toBe('Closed: Jammy egg, Firm egg');
    phone.undoOffer().undo();
    expect(phone.timers()).toMatchObject(others.map(({ id, endsAt }) => ({ id, endsAt })));
  });

  test('on the cards stays for each close until the cook leaves, and keeps the order', async () => {
    const phone = await launchedPhone();
    const ids = fill(phone, 4).map(({ id }) => id);
    const leave = phone.app.timers.undo.showOnCards();
    for (const id of ids) phone.app.timers.move(id, 'close');
    await phone.clock.advance(60_000);
    expect(phone.message()).toBeUndefined();
    for (const index of [0, 2, 1]) phone.undoOffer(ids[index]).undo();
    expect(phone.timers().map(({ id }) => id)).toEqual(ids.slice(0, 3));
    leave();
    expect(phone.undoOffer()).toBeUndefined();
  });

  test.each([
    ['an edit', (timers, id) => timers.edit(id, { label: '', secondsLeft: 1200 })],
    ['a new label', (timers, id) => timers.edit(id, { label: 'Rice' })],
    ['+1 min', (timers, id) => timers.move(id, 'extend')],
    [
      'Pause and Resume',
      (timers, id) => ['pause', 'resume'].forEach((move) => timers.move(id, move)),
    ],
  ])('of a Restart is withdrawn by %s', async (_, act) => {
    const phone = await launchedPhone();
    const [{ id }] = fill(phone, 1);
    await phone.clock.advance(5000);
    phone.app.timers.move(id, 'restart');
    act(phone.app.timers, id);
    expect([phone.undoOffer(), phone.message()]).toEqual([undefined, undefined]);
  });

  test('obeys the limit, and stays on offer until there is room', async () => {
    const phone = await launchedPhone();
    const [{ id }] = fill(phone, 10);
    phone.app.timers.undo.showOnCards();
    phone.app.timers.move(id, 'close');
    const { undo } = phone.undoOffer();
    const [extra] = fill(phone, 1);
    undo();
    expect(phone.timers().map((timer) => timer.id)).not.toContain(id);
    phone.app.timers.move(extra.id, 'close');
    undo();
    expect(phone.timers()[0].id).toBe(id);
  });

  test('is not offered for a timer that was ringing', async () => {
    const phone = await launchedPhone();
    const [{ id }] = fill(phone, 1);
    await phone.clock.advance(100_000);
    phone.app.timers.move(id, 'close');
    expect(phone.undoOffer()).toBeUndefined();
  });

  test.each([
    ['the step is started anew', (app) => startStep(app, toast.id, 2)],
    ['the dish is logged', (app) => app.log.save(toast.id)],
  ])('is withdrawn when %s', async (_, act) => {
    const phone = await launchedPhone();
    const { id } = startStep(phone.app, toast.id, 2);
    phone.app.timers.move(id, 'close');
    const { undo } = phone.undoOffer();
    await act(phone.app);
    undo();
    expect(phone.undoOffer()).toBeUndefined();
    expect(phone.timers().map((timer) => timer.id)).not.toContain(id);
  });
});

test.each([
  [['ring', 'stop'], 2],
  [['ring', 'close'], 2],
  [['close'], 0],
  [['ring', 'extend', 'ring', 'stop'], 2],
  [['ring', 'extend', 'close'], 2],
  [['ring', 'restart', 'close'], 2],
  [['ring', 'extend', 'close', 'undo', 'ring', 'stop'], 2],
  [['ring', 'extend', 'restart', 'undo', 'ring', 'stop'], 2],
  [['close', 'undo', 'ring', 'stop'], 2],
  [['ring', 'restart', 'ring', 'stop', 'stop'], 4],
])('a boiled egg after %j has earned %i eggs', async (moves, eggs) => {
  const phone = await launchedPhone();
  const { id } = phone.app.timers.startPot(pot(1));
  for (const move of moves) {
    if (move === 'ring') await phone.relaunch(240_000);
    else if (move === 'undo') phone.undoOffer().undo();
    else phone.app.timers.move(id, move);
  }
  expect(phone.state().progress).toMatchObject({ eggs, boiledLevels: eggs ? [1] : [] });
});

test('a tap on an alert opens its timer, and its buttons act without leaving the screen', async () => {
  const phone = await launchedPhone();
  const [{ id }] = fill(phone, 1);
  await phone.relaunch(100_000);
  const opened = [];
  phone.app.onAlertTap((timerId) => opened.push([timerId, phone.timers()[0].state]));
  await phone.system.tap('long-gone', 'open');
  await phone.system.tap(id, 'open');
  await phone.system.tap(id, 'extend');
  await phone.clock.advance(60_000);
  await phone.system.tap(id, 'stop');
  expect(opened).toEqual([[id, 'ringing']]);
  expect(phone.timers()).toEqual([]);
});
