import { expect, test } from '@jest/globals';
import { launch } from './support/cook';

test('an egg is boiled to its alarm, across a relaunch', async () => {
  const cook = await launch();
  await cook.tap('Boil an egg');
  for (const choice of ['Jammy', 'Large', 'Fridge']) await cook.tap(choice);
  expect(cook.get('radio', 'Jammy')).toBeChecked();
  expect(cook.reads()).toContain('6:30 + 0:30 large + 1:00 fridge, into boiling water');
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
  expect(cook.reads()).toContain('This timer is done');
  expect(cook.phone.sound.sounding).toBe(false);
  expect(cook.phone.system.alerts.size).toBe(0);
});
