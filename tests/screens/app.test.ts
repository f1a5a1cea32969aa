import { expect, test } from '@jest/globals';
import { storedKitchen, storedTimer } from '../fixtures/kitchens';
import { takeComplaints } from './support/console';
import { launch } from './support/cook';

test('settings, privacy and reset, in the dark on a small phone with large text', async () => {
  const cook = await launch({
    stored: storedKitchen({ logs: 2, timers: [storedTimer('tea', 'Tea', 60)] }),
    colorScheme: 'dark',
    width: 320,
    height: 568,
    fontScale: 2,
  });
  await cook.tap('Settings');
  expect(cook.reads()).toContain('Allowed. Timers alert you in the background.');
  expect(cook.get('switch', /Help improve/)).not.toBeChecked();
  await cook.tap(/Help improve/);
  expect(cook.get('switch', /Help improve/)).toBeChecked();

  await cook.tap('Privacy policy');
  expect(cook.reads('heading')).toContain('What stays on your device');
  const { color } = cook.styleOf(cook.get('heading'));
  await cook.setDisplay({ colorScheme: 'light' });
  expect(cook.get('heading')).not.toHaveStyle({ color });
  await cook.tap('Back');

  // A sheet covers the screen, so it must let an alarm be stopped by itself.
  await cook.tap('Reset progress');
  await cook.wait(60);
  await cook.tap('Stop Tea');
  expect(cook.phone.sound.sounding).toBe(false);
  await cook.pressSystemBack();
  expect(cook.title()).toBe('Settings');
  await cook.open('/progress');
  await cook.scrollToEnd();
  expect(cook.all('button', 'Delete entry')).toHaveLength(2);

  await cook.tap('Settings');
  await cook.tap('Reset progress');
  expect(cook.title()).toBe('Reset your progress?');
  await cook.tap('Reset');
  expect(cook.reads('alert')).toEqual(['Your progress was reset.']);
  await cook.open('/progress');
  expect(cook.reads()).toEqual(expect.arrayContaining(['0 eggs', 'Nothing logged yet']));

  for (const path of ['/nowhere', '/recipes/nothing', '/timers/tea']) {
    await cook.open(path);
    expect(cook.title()).toBe('Not found');
    await cook.tap('Go home');
    expect(cook.get('tab', 'Home')).toBeSelected();
  }
});

test('a crashed screen is logged, and its timers still ring and can be stopped', async () => {
  const cook = await launch({
    stored: storedKitchen({ timers: [storedTimer('tea', 'Tea', 60)] }),
    prepare: ({ camera }) => (camera.fault = new Error('The lens is broken')),
  });
  await cook.open('/recipes/french-toast/photo');
  expect(cook.reads()).toContain('Something went wrong');
  expect(takeComplaints()).toContainEqual(
    expect.stringMatching(/^A screen crashed.*lens is broken/),
  );

  await cook.wait(60);
  expect(cook.phone.sound.sounding).toBe(true);
  await cook.tap('Stop Tea');
  expect(cook.phone.sound.sounding).toBe(false);
  await cook.tap('Try again');
  expect(cook.get('tab', 'Home')).toBeSelected();
});

test('a tab that was never visited stays still under Home, and is up to date when it is', async () => {
  const cook = await launch({ stored: storedKitchen({ timers: [storedTimer('tea', 'Tea', 60)] }) });
  await cook.wait(1);
  expect(cook.coveredCountdowns()).toEqual(['0:59']);
  await cook.wait(10);
  expect([cook.countdowns(), cook.coveredCountdowns()]).toEqual([['0:49'], ['0:59']]);
  await cook.openTab('Timers');
  expect(cook.countdowns()).toEqual(['0:49']);
});

test('a second tap on any tab scrolls it to the top', async () => {
  const cook = await launch();
  for (const tab of ['Recipes', 'Timers', 'Progress', 'Home']) {
    await cook.openTab(tab);
    const before = cook.scrolls().length;
    await cook.openTab(tab);
    expect([tab, ...cook.scrolls().slice(before)]).toMatchObject([tab, { y: 0 }]);
  }
});

test('sizes follow a change of text size while the app is open', async () => {
  const cook = await launch();
  const width = () => cook.styleOf(cook.get('button', 'Breakfast')).flexBasis;
  const usual = width();
  await cook.setDisplay({ fontScale: 2 });
  expect([usual, width()]).toEqual([152, 304]);
});
