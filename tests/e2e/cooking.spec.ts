import { expect, screenTest as base } from './support/cook';
import { isUncovered } from './support/heldKitchen';
import { hobOn } from './support/hob';

const test = base.extend({
  async hob({ page, cook }, provide) {
    await cook.holdClock();
    await provide(hobOn(page, cook));
  },
});

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const TABLET = { width: 1180, height: 820 };

test('three dishes and a pot cook at once, through a relaunch, with no scrolling', async ({
  page,
  cook,
  hob,
}) => {
  test.slow();
  await page.goto('/boil');
  await cook.radio('Soft').click();
  await hob.tap('Start');
  await hob.cookTo('shakshuka', 3, 4);
  await hob.startTimer();
  await hob.cookTo('eggs-benedict', 2, 4);
  await hob.startTimer();
  await hob.cookTo('french-toast', 2, 4);
  await hob.startTimer();
  await expect(hob.soonest()).toHaveText(/Soak the bread.*Thicken the yolks.*\+2/);

  await page.goto('/');
  await hob.tap('Eggs Benedict · step 2');
  await hob.expectAt('Eggs Benedict', 2);
  await hob.tap('Shakshuka · step 3');
  await page.reload();
  await hob.expectAt('Shakshuka', 3);

  await cook.wait(120);
  await expect(cook.button('Soak the bread · French toast')).toBeVisible();
  await expect(cook.button('Next step')).toHaveCount(1);
  await hob.expectAt('Shakshuka', 3);
  await hob.tap('Next: Fry the first side · round 1');
  await hob.expectAt('French toast', 3);
  await hob.startTimer();

  await cook.wait(120);
  await hob.tap('Stop Thicken the yolks', 'Eggs Benedict · step 2');
  await expect(hob.current()).toContainText('Start timer again');
  await hob.tap('Next step');
  await hob.expectAt('Eggs Benedict', 3);

  await cook.wait(130);
  await hob.tap('Stop First side', 'Stop Soft egg', 'Shakshuka · step 3');
  await hob.expectAt('Shakshuka', 3);
  await expect(cook.text('6 servings')).toBeVisible();
  await expect(hob.soonest().getByRole('timer')).toHaveCount(1);
});

test('a slip onto Stop cooking is undone, place and all', async ({ page, cook, hob }) => {
  const tick = page.getByRole('checkbox').first();
  await hob.cookTo('quiche-lorraine', 1, 2);
  await tick.click();
  for (const order of [1, 2, 3])
    await hob
      .step(order)
      .getByRole('button', { name: /^Start timer/ })
      .click();
  await hob.tap('Next step', 'Next step');
  await hob.expectAt('Quiche Lorraine', 3);
  await expect(cook.button('Stop cooking')).not.toBeInViewport();

  await cook.tap('Stop cooking');
  await expect(cook.text('Stopped cooking: Quiche Lorraine')).toBeVisible();
  await expect(cook.text('4 servings')).toBeVisible();
  await expect(cook.countdowns()).toHaveCount(0);
  await hob.tap('Undo');
  await hob.expectAt('Quiche Lorraine', 3);
  await expect(cook.text('6 servings')).toBeVisible();
  await expect(tick).toBeChecked();
  await expect(hob.chip('1 more timer')).toBeVisible();
});

for (const [whose, goBack] of [
  ['the app’s', (_page, cook) => cook.tap('Back')],
  ['the browser’s', (page) => page.goBack()],
]) {
  test(`${whose} Back returns from another dish to where the cook was`, async ({
    page,
    cook,
    hob,
  }) => {
    await hob.cookTo('shakshuka', 3);
    await hob.startTimer();
    await hob.cookTo('quiche-lorraine', 2);
    await hob.startTimer();
    await page.goto('/');
    await hob.tap('Shakshuka · step 3');
    await hob.step(5).evaluate((card) => card.scrollIntoView());
    await hob.press(hob.chip('Bake blind'));
    await hob.tap('Quiche Lorraine, step 2');
    await hob.expectAt('Quiche Lorraine', 2);
    await goBack(page, cook);
    await expect(page).toHaveURL('/recipes/shakshuka');
    await hob.expectAtTop(5);

    // To and fro, by chip and by timer.
    await hob.tap('Quiche Lorraine · step 2', 'Shakshuka · step 3');
    await hob.expectAt('Shakshuka', 3);
    await hob.press(hob.chip('Bake blind'));
    await hob.tap('Quiche Lorraine, step 2');
    await hob.expectAt('Quiche Lorraine', 2);
    await expect(page).toHaveURL('/recipes/quiche-lorraine');
    await goBack(page, cook);
    await expect(page).toHaveURL('/recipes/shakshuka');
    await hob.expectAt('Shakshuka', 3);
  });
}

test('going to and fro leaves Home two Backs away', async ({ page, cook, hob }) => {
  await hob.cookTo('shakshuka', 1);
  await hob.cookTo('crepes', 1);
  for (let trips = 0; trips < 3; trips++) await hob.tap('Shakshuka · step', 'Crêpes · step');
  await hob.tap('Back', 'Back');
  await expect(cook.button('Boil an egg')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('servings and ticks are there next day, when the step has lapsed', async ({
  page,
  cook,
  hob,
}) => {
  const eggs = page.getByRole('checkbox', { name: '6 eggs' });
  await hob.cookTo('french-toast', 2, 4);
  await eggs.click();
  await cook.wait(24 * 3600);
  await page.reload();
  await expect(eggs).toBeChecked();
  await expect(cook.button('Start cooking')).toBeVisible();
});

test('a tick is cleared when its amount grows', async ({ page, hob }) => {
  await page.goto('/recipes/shakshuka');
  await hob.tap('More servings');
  await page.getByRole('checkbox', { name: '6 eggs' }).click();
  await hob.tap(...Array(5).fill('More servings'));
  await expect(page.getByRole('checkbox', { name: '16 eggs' })).not.toBeChecked();
});

for (const viewport of [{ width: 390, height: 844 }, TABLET]) {
  test(`"I have 5 eggs" gives way to the stepper at ${viewport.width} wide`, async ({
    page,
    cook,
    hob,
  }) => {
    const field = cook.field('Eggs I have');
    await page.setViewportSize(viewport);
    await page.goto('/recipes/shakshuka');
    await hob.tap('I have');
    await field.fill('5');
    await expect(cook.text('Enough for 2 servings.')).toBeInViewport();
    await hob.tap(...Array(4).fill('More servings'));
    await expect(cook.text('Enough for')).toHaveCount(0);
    await field.clear();
    await expect(page.getByRole('checkbox', { name: '12 eggs' })).toBeInViewport();
  });
}

test('following a timer leaves the servings as they are', async ({ cook, hob }) => {
  await hob.cookTo('shakshuka', 1, 4);
  await hob.startTimer();
  await hob.tap('Fewer servings');
  await hob.press(hob.soonest().getByRole('button'));
  await hob.tap('Shakshuka, step 1');
  await expect(cook.text(/^5 servings$/)).toBeVisible();
});

for (const [size, width, height, standard] of [
  ['at 150% text', 320, 568, 24],
  ['at 200% text', 320, 568, 32],
  ['on a short screen', 667, 375, 16],
  ['on a short, wide screen', 844, 390, 16],
]) {
  test(`the soonest timer and the number of others show ${size}`, async ({
    page,
    context,
    cook,
    hob,
  }) => {
    await (
      await context.newCDPSession(page)
    ).send('Page.setFontSizes', { fontSizes: { standard } });
    await page.setViewportSize({ width, height });
    await page.goto('/recipes/french-toast');
    for (const order of [4, 2, 3])
      await hob
        .step(order)
        .getByRole('button', { name: /^Start timer/ })
        .click();
    await expect(hob.soonest().getByRole('timer')).toHaveText(['2:00']);
    const inView = [
      hob.chip('Soak'),
      hob.chip('2 more timers'),
      cook.button('Next step'),
      cook.button('Previous step'),
    ];
    for (const each of inView) await expect(each).toBeInViewport({ ratio: 1 });
    await expect(hob.current()).toContainText('Step 4 of');
  });
}

test('a boiled egg’s timer leads to the boiling step', async ({ page, cook, hob }) => {
  await page.goto('/boil');
  await cook.radio('Jammy').click();
  await hob.tap('Start', 'Boiled eggs');
  await expect(hob.step(3)).toContainText('Choose the yolk and boil');
  await hob.expectAtTop(3);
});

test('a link’s step is shown once, and a reload lands on the current one', async ({
  page,
  hob,
}) => {
  await hob.cookTo('shakshuka', 2);
  await page.goto('/recipes/shakshuka?step=4');
  await hob.expectAtTop(4);
  await expect(page).toHaveURL('/recipes/shakshuka');
  await page.reload();
  await hob.expectAt('Shakshuka', 2);
  for (const step of ['99', 'two', '-1']) {
    await page.goto(`/recipes/shakshuka?step=${step}`);
    await hob.expectAt('Shakshuka', 2);
  }
});

test('every step comes to the top in both modes, the last one too', async ({ page, cook, hob }) => {
  await hob.cookTo('shakshuka', 2);
  await page.addStyleTag({ content: '* { overflow-anchor: none }' });
  await hob.tap('Less detail');
  await expect(cook.radio('Compact')).toBeChecked();
  for (const order of [2, 3, 4, 5]) {
    await hob.expectAt('Shakshuka', order);
    await hob.tap('Next step');
  }
  await hob.expectAt('Shakshuka', 6);
  await expect(cook.button('Next step')).toHaveCount(0);
  await hob.tap('More detail', 'More servings');
  await hob.expectAt('Shakshuka', 6);
});

test('a tablet keeps the place when it turns, also under another screen', async ({ page, hob }) => {
  const upright = { width: TABLET.height, height: TABLET.width };
  await page.setViewportSize(upright);
  await hob.cookTo('shakshuka', 3);
  await hob.startTimer();
  await page.setViewportSize(TABLET);
  await expect(page.getByRole('checkbox', { name: '4 eggs' })).toBeInViewport();
  await hob.expectAt('Shakshuka', 3);
  await hob.press(hob.soonest().getByRole('button'));
  await page.setViewportSize(upright);
  await hob.tap('Back');
  await hob.expectAt('Shakshuka', 3);

  await page.goto('/recipes/crepes?step=4');
  await hob.expectAtTop(4);
  await page.setViewportSize(TABLET);
  await expect(page.getByRole('checkbox').first()).toBeInViewport();
  await hob.expectAtTop(4);
});

test('Next step moves on after an alarm that leads to the step that the cook is on', async ({
  cook,
  hob,
}) => {
  await hob.cookTo('shakshuka', 2);
  await hob.startTimer();
  await hob.tap('Next step');
  await cook.wait(60);
  await hob.tap('Stop Fry', 'Next step');
  await hob.expectAt('Shakshuka', 4);
});

test('Benedict for 7 has every round by Next step alone, and I made this only after', async ({
  cook,
  hob,
}) => {
  await hob.cookTo('eggs-benedict', 6, 5);
  for (const [round, next] of [
    [1, 'round 2'],
    [2, 'round 3'],
    [3, '[A-Z]'],
  ]) {
    await expect(hob.current()).toContainText(`Round ${round} of 3`);
    await expect(cook.button('I made this')).not.toBeInViewport();
    await hob.tap(`Next step · ${next}`);
  }
  await hob.expectAt('Eggs Benedict', 7);
  await expect(cook.button('I made this')).toBeInViewport();
  await hob.tap('Previous step');
  await expect(hob.current()).toContainText('Round 3 of 3');
});

test('the card, the chip, the buttons and the alarm of pancakes name one round', async ({
  cook,
  hob,
}) => {
  await hob.cookTo('pancakes', 3, 5);
  for (const round of [1, 2, 3]) {
    await expect(hob.current()).toContainText(`Round ${round} of 7`);
    await expect(hob.current()).toContainText(`Start timer · 2:00 · round ${round}`);
    await hob.startTimer();
    await cook.wait(120);
    await hob.tap(`Next: Flip the pancakes · round ${round}`, `Next step · round ${round + 1}`);
  }
  await hob.tap('Earlier round', 'Back');
  await expect(cook.button('Fluffy pancakes · step 3, round 3')).toBeVisible();
});

test('the last round of fried eggs for 7 has its own amount, and a later heading leaves the rounds', async ({
  cook,
  hob,
}) => {
  await hob.cookTo('fried-eggs', 1, 5);
  await hob.tap(...Array(3).fill('Later round'));
  await expect(hob.current()).toContainText(/Round 4 of 4.*\b2\seggs/);
  await expect(cook.button('Later round')).toBeDisabled();
  await hob.cookTo('crepes', 5, 6);
  await expect(hob.current()).toContainText('Round 1 of 32');
  await cook.tap('Step 6 of');
  await hob.expectAt('Crêpes', 6);
});

test('a timer for a later round stands beside that round’s amounts', async ({ hob }) => {
  await hob.cookTo('french-toast', 3, 1);
  await expect(hob.step(2)).toContainText(
    /Round 2 of 2.*Start timer · 2:00 · round\s2.*\b2\sslices/,
  );
  await hob.cookTo('eggs-benedict', 6, 5);
  await hob.tap('Later round');
  await hob.startTimer();
  await expect(hob.current()).toContainText(
    /6\seggs.*Another batch · round\s3.*Round 3 takes 2\seggs/,
  );
});

test('at 320×568 a repeated step’s timer starts with no scrolling, beside another dish', async ({
  page,
  hob,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await hob.cookTo('shakshuka', 1);
  await hob.startTimer();
  await hob.cookTo('pancakes', 3, 5);
  expect(await isUncovered(hob.current().getByRole('button', { name: /^Start timer/ }))).toBe(true);
});

test('a pot from the boiling step leads to the ice bath step from another dish', async ({
  cook,
  hob,
}) => {
  await hob.cookTo('shakshuka', 1);
  await hob.cookTo('boiled-eggs', 3, 4);
  await hob.tap('Choose the yolk');
  await cook.radio('Jammy').click();
  await hob.tap('Start', 'Back', 'Shakshuka · step 1');
  await cook.wait(450);
  await hob.tap('Next: Move the eggs to the ice bath');
  await hob.expectAt('Boiled eggs', 4);
  await expect(cook.text(/eggs earned|New badge/)).toHaveCount(0);
});

test('a dish lapses from a Home that is left open', async ({ cook, hob }) => {
  await hob.cookTo('shakshuka', 2);
  await hob.tap('Back');
  await expect(cook.button('Shakshuka · step 2')).toBeVisible();
  await cook.wait(13 * 3600);
  await expect(cook.button('Shakshuka · step 2')).toHaveCount(0);
});

test('an alarm moves neither the dish chips nor the dock’s buttons', async ({ cook, hob }) => {
  const boxes = () =>
    Promise.all(['Crêpes · step', 'Next step'].map((words) => cook.button(words).boundingBox()));
  await hob.cookTo('crepes', 1);
  await hob.cookTo('shakshuka', 2);
  await hob.startTimer();
  const before = await boxes();
  await cook.wait(60);
  await expect(cook.button('Stop Fry')).toBeVisible();
  expect(await boxes()).toEqual(before);
});

test('at 200% text one dish’s next step never covers another’s Stop', async ({
  page,
  context,
  cook,
  hob,
}) => {
  await (
    await context.newCDPSession(page)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 320, height: 568 });
  for (const id of ['french-toast', 'eggs-benedict']) {
    await hob.cookTo(id, 2);
    await hob
      .current()
      .getByRole('button', { name: /^Start timer/ })
      .click();
    await cook.wait(1);
  }
  await cook.wait(240);
  await hob.tap('Stop Soak', 'Stop Thicken');
  await expect(cook.countdowns()).toHaveCount(0);
});
