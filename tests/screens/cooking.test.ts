import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { launch } from './support/cook';

const currentStep = (cook) =>
  cook
    .all('heading', /^Step \d/)
    .findIndex(({ props }) => props.accessibilityHint === 'The current step') + 1;
const place = (cook) => [cook.title(), currentStep(cook)];

test('two dishes keep their places through an alarm, Back, Undo, a turn and a relaunch', async () => {
  const cook = await launch({ path: '/recipes/shakshuka', width: 820, height: 1180 });
  for (const words of ['Start cooking', 'Next step', 'Start timer · 1:00']) await cook.tap(words);
  await cook.open('/recipes/french-toast');
  await cook.tap('Start cooking');
  await cook.tap('Shakshuka · step 2');
  expect(place(cook)).toEqual(['Shakshuka', 2]);
  await cook.tap('Back');
  expect(place(cook)).toEqual(['French toast', 1]);

  await cook.wait(60);
  await cook.tap('Stop Fry the spices');
  await cook.relaunch();
  await cook.tap('Shakshuka · step 2');
  await cook.tap('Next step');
  expect(place(cook)).toEqual(['Shakshuka', 3]);

  await cook.setDisplay({ width: 1180, height: 820 });
  expect(cook.get('checkbox', '4 eggs')).not.toBeChecked();
  await cook.tap('Stop cooking');
  expect(place(cook)).toEqual(['Shakshuka', 0]);
  await cook.tap('Undo');
  expect(place(cook)).toEqual(['Shakshuka', 3]);
  await cook.tap('French toast · step 1');
  expect(place(cook)).toEqual(['French toast', 1]);
});

test('rounds are walked, corrected and timed, and an alarm leads to the next', async () => {
  const cook = await launch({ path: '/recipes/pancakes' });
  for (const words of ['More servings', 'Start cooking', 'Next step', 'Next step', 'Later round'])
    await cook.tap(words);
  expect(cook.reads()).toContain('Round 2 of 3');
  for (const words of ['Start timer · 2:00', 'Another batch']) await cook.tap(words);
  expect(cook.phone.system.scheduled().map(({ body }) => body)).toEqual([
    'Next: Flip the pancakes · round 2',
    'Next: Flip the pancakes · round 3',
  ]);

  await cook.relaunch({ afterSeconds: 120 });
  await cook.tap('Next: Flip the pancakes · round 2');
  expect(place(cook)).toEqual(['Fluffy pancakes', 4]);
  for (const words of ['Next step · round 3', 'Previous step']) await cook.tap(words);
  expect([currentStep(cook), cook.all('button', 'Next step · round 3').length]).toEqual([4, 1]);
});

test('the stepper’s count is spoken: announced on iOS, and a live region on Android', async () => {
  const cook = await launch({ path: '/recipes/french-toast' });
  await cook.tap('More servings');
  await cook.tap('More servings', { after: 100 });
  const isIos = Platform.OS === 'ios';
  expect(cook.phone.announced).toEqual(isIos ? ['3 servings', '4 servings'] : []);
  expect(cook.liveRegions()).toContain('4 servings');
});

test('a recipe is read at the end of a drag whose last scroll event was dropped', async () => {
  const cook = await launch({ path: '/recipes/french-toast' });
  expect(cook.reads('alert')).toEqual([]);
  await cook.scrollToEnd(['onScrollEndDrag']);
  expect(cook.reads('alert')).toEqual(['5 eggs earned. New badge: First crack']);
});
