import { expect, test } from '@jest/globals';
import { storedKitchen, storedTimer } from '../fixtures/kitchens';
import { launch } from './support/cook';

test('an egg is boiled to its alarm, across a relaunch', async () => {
  const cook = await launch();
  await cook.tap('Boil an egg');
  for (const choice of ['Jammy', 'Large', 'Fridge']) await cook.tap(choice);
  expect(cook.get('radio', 'Jammy')).toBeChecked();
  expect(cook.reads()).toContain('6:30 + 0:30 large + 1:00 fridge');
  await cook.tap('Start');
  expect(cook.title()).toBe('Jammy egg');
  expect(cook.countdowns()).toEqual(['8:00']);

  await cook.wait(60);
  await cook.tap('Pause');
  await cook.wait(60);
  expect(cook.countdowns()).toEqual(['7:00']);
  await cook.tap('Resume');

  await cook.relaunch({ afterSeconds: 120 });
  expect(cook.countdowns()).toEqual(['5:00']);
  await cook.tap('Jammy egg');
  await cook.wait(342);
  expect(cook.countdowns()).toEqual(['+0:42']);
  expect(cook.phone.sound.sounding).toBe(true);

  await cook.tap('Stop');
  expect(cook.reads()).toContain('The eggs are done');
  expect(cook.phone.sound.sounding).toBe(false);
  expect(cook.phone.system.alerts.size).toBe(0);
});

test('acceptance 5: Background alert', async () => {
  const cook = await launch({ path: '/timers' });
  const { clock, sound, system } = cook.phone;
  expect(cook.reads()).toContain('No timers running');
  await cook.addTimer('Tea', '1');
  const endsAt = clock.now() + 60_000;

  await cook.leave();
  await cook.wait(59);
  expect([...system.countdowns.values()]).toMatchObject([{ label: 'Tea', endsAt }]);
  const [alert] = system.scheduled();
  expect(system.scheduled()).toMatchObject([{ label: 'Tea', body: 'Time is up.', fireAt: endsAt }]);
  await cook.wait(6);
  expect([...system.alerts.values()]).toEqual([alert]);

  await cook.comeBack();
  await cook.meanwhile(() => void system.tap(alert.timerId, 'open'));
  expect(cook.title()).toBe('Tea');
  expect(cook.countdowns()).toEqual(['+0:05']);
  expect(sound.sounding).toBe(true);
  await cook.tap('Stop');
  expect([system.alerts.size, system.countdowns.size, sound.sounding]).toEqual([0, 0, false]);
});

test('with alerts refused, timers run on their own under a banner', async () => {
  const banner = 'Notifications are off, so no alert will fire in the background.';
  const cook = await launch({
    prepare: ({ system }) => Object.assign(system, { permission: 'unasked', answer: 'denied' }),
  });
  await cook.openTab('Timers');
  await cook.tap('Quick actions');
  expect(cook.title()).toBe('Quick actions');
  await cook.addTimer('Rice', 'ten');
  expect(cook.reads('alert')).toEqual([expect.stringMatching(/^Minutes must be a number/)]);
  await cook.type('Minutes', '10');
  await cook.tap('Start');
  await cook.open('/timers');
  await cook.addTimer('Tea', '7');
  expect(cook.reads()).toContain(banner);

  await cook.wait(360);
  expect(cook.countdowns().sort()).toEqual(['1:00', '4:00']);
  await cook.tap('Close Tea');
  expect(cook.countdowns()).toEqual(['4:00']);
  await cook.tap('Undo');
  await cook.tap('Restart Rice');
  expect(cook.countdowns().sort()).toEqual(['10:00', '1:00']);

  await cook.tap('Open settings');
  expect(cook.phone.settingsOpened).toBe(1);
  await cook.leave();
  cook.phone.system.permission = 'granted';
  await cook.comeBack();
  expect(cook.reads()).not.toContain(banner);
  expect(cook.phone.system.scheduled().map(({ label }) => label)).toContain('Rice');
});

test('a thumb that lands twice stops one alarm, but adds two minutes', async () => {
  const ringing = ['Rice', 'Tea', 'Toast'].map((name, index) => storedTimer(name, name, index - 9));
  const timers = [...ringing, storedTimer('stock', 'Stock', 600)];
  const cook = await launch({ stored: storedKitchen({ timers }) });
  const standing = () => [...cook.phone.system.countdowns.values()];

  await cook.tap('Stop Rice');
  await cook.tap('Stop Tea', { after: 150 });
  expect(cook.all('button', 'Stop Rice')).toHaveLength(0);
  expect(cook.all('button', 'Stop Tea')).toHaveLength(1);
  await cook.tap('Stop Tea', { after: 400 });
  await cook.tap('Stop Toast');
  expect(cook.all('button', 'Stop')).toHaveLength(0);

  await cook.open('/timers/stock');
  await cook.tap('+1 min');
  await cook.tap('+1 min', { after: 150 });
  expect(cook.countdowns()).toEqual(['12:00']);
  expect(standing()).toMatchObject([{ endsAt: cook.phone.clock.now() + 720_000 }]);
});

test('a new label and time reach the alert, and Add timer offers the first ones again', async () => {
  const cook = await launch({ path: '/timers' });
  const { clock, system } = cook.phone;
  await cook.addTimer('Rice', '10');
  await cook.tap('Rice');
  await cook.tap('Edit timer');
  await cook.type('Label', 'Brown rice');
  await cook.type('Minutes', '12:30');
  await cook.tap('Save');
  expect([cook.title(), ...cook.countdowns()]).toEqual(['Brown rice', '12:30']);
  expect(system.scheduled()).toMatchObject([
    { label: 'Brown rice', fireAt: clock.now() + 750_000 },
  ]);

  for (const name of ['Back', 'Add timer', 'Again']) await cook.tap(name);
  expect(cook.countdowns()).toEqual(['12:30', '10:00']);
  expect(cook.get('tab', 'Timers')).toHaveAccessibleName(/2/);
  await cook.tap('Close Rice');
  expect(cook.reads()).toContain('Closed');
  expect(cook.all('button', 'Undo')).toHaveLength(1);
  for (const tab of ['Home', 'Timers']) await cook.openTab(tab);
  expect(cook.reads()).not.toContain('Closed');
  expect(cook.all('button', 'Undo')).toHaveLength(0);
});

test('a tap on an alert puts away an open sheet, so that its Stop works', async () => {
  const cook = await launch({ path: '/timers' });
  await cook.addTimer('Tea', '1');
  await cook.tap('Quick actions');
  await cook.wait(60);
  const [{ timerId }] = cook.phone.system.alerts.values();
  await cook.meanwhile(() => cook.phone.system.tap(timerId, 'open'));
  expect(cook.title()).toBe('Tea');
  await cook.tap('Stop');
  expect(cook.phone.sound.sounding).toBe(false);
});

test('a touch counts at once on a tab that the cook comes back to', async () => {
  const cook = await launch({
    stored: storedKitchen({ timers: [storedTimer('rice', 'Rice', 600)] }),
  });
  for (const tab of ['Timers', 'Home', 'Timers']) await cook.openTab(tab);
  // Jest's views inside a scroll view lie just below the window.
  await cook.tap('Pause Rice', { after: 100, at: { x: 200, y: 900 } });
  expect(cook.all('button', 'Resume Rice')).toHaveLength(1);
});

test('an alarm that gets a minute from its alert counts down in its row', async () => {
  const timers = ['Rice', 'Tea'].map((name) => storedTimer(name, name, -5));
  const cook = await launch({ path: '/settings', stored: storedKitchen({ timers }) });
  await cook.meanwhile(() => cook.phone.system.tap('Rice', 'extend'));
  expect(cook.countdowns()[0]).toBe('1:00');
  expect(cook.all('button', 'Stop')).toHaveLength(1);
});
