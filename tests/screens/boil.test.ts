import { expect, test } from '@jest/globals';
import { launch } from './support/cook';

async function startPot(options = {}) {
  const cook = await launch({ path: '/boil', ...options });
  for (const name of ['Soft', 'Add to pot', 'Firm']) await cook.tap(name);
  expect(cook.reads()).toContain('Firm: 9:30 + 1:00 fridge');
  await cook.tap('Start');
  return cook;
}

test.each([1, 2])(
  'a pot leads to its ice bath and a better egg, at text size %d',
  async (fontScale) => {
    const cook = await startPot({ fontScale });
    await cook.tap('Pause', { after: 300 });
    await cook.wait(375);
    await cook.tap('Stop Soft egg');
    await cook.tap('Pause Firm egg', { after: 300 });
    await cook.tap('+1 min');
    expect([cook.title(), ...cook.countdowns()]).toEqual(['Firm egg', '5:15']);

    await cook.wait(315);
    await cook.tap('Stop');
    await cook.tap('Too soft');
    expect(cook.reads('alert')).toContain('Soft now takes 6:30.');
    await cook.tap('Ice bath');
    expect([cook.title(), ...cook.countdowns()]).toEqual(['Ice bath', '5:00']);

    await cook.relaunch({ afterSeconds: 60 });
    await cook.tap('Again');
    expect(cook.countdowns()).toEqual(['6:30', '4:00', '10:45']);
  },
);

test('a pot that was stopped from its alerts ends on the ice bath too', async () => {
  const cook = await startPot();
  const { clock, system } = cook.phone;
  const timerIds = new Set(system.scheduled().map(({ timerId }) => timerId));
  await cook.leave();
  await cook.meanwhile(async () => {
    await clock.advance(640_000);
    for (const id of timerIds) await system.tap(id, 'stop');
  });
  await cook.comeBack();
  expect(cook.reads()).toContain('The eggs are done');
  expect(cook.all('button', 'Ice bath')).toHaveLength(1);
});

test('Start waits for the altitude, and the taste can be moved', async () => {
  const cook = await launch({ path: '/boil' });
  for (const name of ['Fudgy', 'Room', 'Altitude']) await cook.tap(name);
  await cook.type('Altitude in metres', '16000');
  expect(cook.get('button', 'Start')).toBeDisabled();
  await cook.type('Altitude in metres', '1600');
  for (const name of ['Adjust time', 'Longer']) await cook.tap(name);
  await cook.tap('Longer', { after: 150 });
  expect(cook.reads()).toContain('7:30 + 1:20 altitude + 0:30 adjusted');
  await cook.tap('Start');
  expect(cook.countdowns()).toEqual(['9:20']);
});

test('a weighed pot that went in early is nudged whole, and its last alarm starts the ice bath on Home', async () => {
  const cook = await launch({ path: '/boil' });
  for (const name of ['Jammy', 'Add to pot', 'Firm', 'By weight']) await cook.tap(name);
  expect(cook.get('button', 'Start')).toBeDisabled();
  await cook.type('Grams', '80');
  for (const name of ['Start', 'Edit timer', /^−15/, 'Save']) await cook.tap(name);
  expect(cook.countdowns()).toEqual(['8:40', '12:00']);

  await cook.tap('Back');
  await cook.wait(720);
  await cook.tap('Ice bath');
  expect([cook.title(), ...cook.countdowns()]).toEqual(['Home', '5:00']);
  expect(cook.reads()).toContain('4 eggs earned');
  expect(cook.phone.sound.sounding).toBe(false);
});
