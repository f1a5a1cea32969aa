import { expect, isUncovered, test } from './support/heldKitchen';

const heading = (page) => page.getByRole('heading', { level: 1 });

test('an egg boils to its alarm, which sounds until Stop, and can be boiled again', async ({
  page,
  cook,
  openWith,
}) => {
  await openWith('/');
  await cook.tap('Boil an egg');
  await cook.radio('Jammy').click();
  await cook.button('Start').dblclick();
  await expect(cook.countdowns()).toHaveText(['7:30']);
  await expect(cook.text('Ready at 7:07')).toBeVisible();
  await cook.wait(380);
  await expect(cook.text('Now: Soft')).toBeVisible();
  await cook.wait(112);
  await expect(cook.countdowns()).toHaveText(['+0:42']);
  await expect(page.getByRole('alert')).toContainText('ice bath');
  await cook.expectSounding(true);
  await cook.tap('Stop');
  await cook.expectSounding(false);
  await expect(cook.text('2 eggs earned')).toBeVisible();
  await cook.tap('Done');
  await cook.button('Again').dblclick();
  await expect(cook.countdowns()).toHaveText(['7:30']);
});

test('the dial follows a pot to its ice bath, with a reload at each stage', async ({
  page,
  cook,
  openWith,
}) => {
  await openWith('/boil');
  await cook.radio('Room').click();
  await cook.tap('Altitude');
  await cook.field('Altitude in metres').fill('1,600');
  await cook.radio('Firm').click();
  await cook.tap('Add to pot');
  await cook.radio('Fudgy').click();
  await expect(cook.text('Fudgy 8:50 · Firm 11:10')).toBeVisible();
  await expect(cook.text('Fudgy: 7:30 + 1:20 altitude')).toBeVisible();
  await cook.tap('Start');
  await expect(cook.countdowns()).toHaveText(['8:50', '11:10']);

  await cook.tap('Close');
  await expect(heading(page)).toHaveText('Firm egg');
  await cook.tap('Undo');
  await expect(heading(page)).toHaveText('Fudgy egg');
  await cook.wait(530);
  await cook.tap('Stop');
  await expect(cook.countdowns()).toHaveText(['2:20']);
  await page.reload();
  await expect(heading(page)).toHaveText('Firm egg');

  await cook.wait(140);
  await cook.tap('Stop');
  await expect(heading(page)).toHaveText('Boiled eggs');
  await expect(cook.text('4 eggs earned')).toBeVisible();
  await page.reload();
  await expect(cook.text('needs only a dip')).toBeVisible();
  await expect(cook.button('Just right')).toBeVisible();
  await cook.tap('Ice bath');
  await expect(cook.countdowns()).toHaveText(['5:00']);
  await cook.wait(300);
  await cook.tap('Stop');
  await cook.tap('Done');
  await cook.tap('Just right');
  await expect(cook.text('Fudgy stays at 8:50.')).toBeVisible();
});

test('a dial that was covered while its eggs were stopped has moved on', async ({
  page,
  cook,
  openWith,
  boil,
}) => {
  await openWith('/boil');
  await boil('Soft', 'Firm');
  for (const [name, seconds, next] of [
    ['Soft', 375, 'Pause Firm'],
    ['Firm', 255, 'Ice bath'],
  ]) {
    await cook.tap('Boiled eggs');
    await expect(heading(page)).toHaveText('Boiled eggs');
    await cook.wait(seconds);
    await cook.tap(`Stop ${name}`);
    await cook.tap('Back');
    await expect(cook.button(next)).toBeVisible();
  }
});

test('an answer moves the taste, which shows in the sum and can be moved and cleared', async ({
  page,
  cook,
  openWith,
  boil,
}) => {
  await openWith('/boil');
  await boil('Jammy');
  await cook.wait(450);
  await cook.tap('Stop');
  await page.goto('/');
  await cook.tap('Too soft');
  await expect(cook.text('Jammy now takes 7:45.')).toBeVisible();
  await expect(cook.button('Too soft')).toHaveCount(0);

  await cook.tap('Boil an egg');
  await expect(cook.text('6:30 + 1:00 fridge + 0:15 adjusted')).toBeVisible();
  await cook.tap('Adjust time');
  await cook.button('Shorter').dblclick();
  await expect(cook.text('6:30 + 1:00 fridge − 0:15 adjusted')).toBeVisible();
  await expect(cook.radio('Runny')).toContainText('4:45');
  await cook.tap('Clear');
  await expect(cook.button('Start')).toHaveText('Start · 7:30');
});

test('Home offers the last three pots, and pots that overlap are numbered', async ({
  page,
  cook,
  openWith,
  boil,
}) => {
  await openWith('/');
  for (const name of ['Runny', 'Soft', 'Firm', 'Jammy']) {
    await cook.tap('Boil an egg');
    await boil(name);
    await cook.tap('Close');
  }
  await expect(cook.button('Again')).toHaveCount(3);
  await expect(cook.button('Again').first()).toHaveAccessibleName(/Jammy\s7:30/);
  for (const label of ['Soft egg', 'Soft egg 2']) {
    await page.getByRole('button', { name: /^Again.*Soft\s6:15/ }).click();
    await expect(heading(page)).toHaveText(label);
    await cook.wait(60);
    await cook.tap('Back');
  }
  await cook.wait(315);
  await expect(page.getByRole('alert').last()).toContainText('the Soft eggs from pot 2');
});

test('Boil an egg opens on the pot that Again started', async ({ page, cook, openWith, boil }) => {
  await openWith('/');
  for (const [size, yolk] of [
    ['Large', 'Jammy'],
    ['Small', 'Firm'],
  ]) {
    await cook.tap('Boil an egg');
    await cook.radio(size).click();
    await boil(yolk);
    await cook.tap('Close');
  }
  await page.getByRole('button', { name: /^Again.*Large/ }).click();
  await cook.tap('Back');
  await cook.tap('Boil an egg');
  for (const name of ['Large', 'Jammy']) await expect(cook.radio(name)).toBeChecked();
  await expect(cook.button('Start')).toHaveText('Start · 8:00');
});

test('an egg is timed by its weight, and a weight out of range is refused', async ({
  page,
  cook,
  openWith,
}) => {
  await openWith('/boil');
  await expect(cook.field('Grams')).toHaveCount(0);
  for (const name of ['Jammy', 'By weight']) await cook.radio(name).click();
  for (const [typed, message] of [
    ['11', /35 to 100 g.*2½ minutes soft, 4 hard/],
    ['140', /35 to 100 g/],
  ]) {
    await cook.field('Grams').fill(typed);
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(cook.button('Start')).toBeDisabled();
  }
  await cook.field('Grams').fill('100');
  await expect(cook.radio('Fully set')).toContainText(/Held at the limit.*15:00/);
  await cook.field('Grams').fill(' 80 g');
  await cook.tap('Start');
  await expect(cook.countdowns()).toHaveText(['8:55']);
  await page.goto('/');
  await expect(cook.button('Again')).toHaveAccessibleName(/Jammy\s8:55. 80 g, from the fridge/);
});

for (const path of ['/', '/timers', '/recipes/crepes']) {
  test(`the last egg’s alarm starts the ice bath in one tap on ${path}`, async ({
    page,
    cook,
    openWith,
    boil,
  }) => {
    await openWith('/boil');
    await boil('Jammy');
    await page.goto(path);
    await cook.wait(450);
    await cook.tap('Ice bath');
    await expect(cook.countdowns()).toHaveText(['5:00']);
    await expect(page).toHaveURL(path);
  });
}

test('after a late Stop, Home offers the ice bath for ten minutes and asks nothing', async ({
  page,
  cook,
  openWith,
  boil,
}) => {
  await openWith('/boil');
  await boil('Jammy');
  await cook.tap('Back');
  await cook.wait(450 + 120);
  const before = await cook.button('Again').boundingBox();
  await cook.tap('Stop');
  await expect(cook.text('2 eggs earned')).toBeVisible();
  await expect(cook.button('Too soft')).toHaveCount(0);
  await expect(cook.text('needs only a dip')).toBeVisible();
  expect(await cook.button('Again').boundingBox()).toEqual(before);
  await cook.wait(599);
  await page.reload();
  await expect(cook.button('Ice bath')).toBeVisible();
  await cook.wait(1);
  await expect(cook.button('Ice bath')).toHaveCount(0);
});

test('at 320×568 picking a yolk moves none, and all three answers are in view', async ({
  page,
  cook,
  openWith,
  boil,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWith('/boil');
  const before = await cook.radio('Fully set').boundingBox();
  await cook.radio('Runny').click();
  expect(await cook.radio('Fully set').boundingBox()).toEqual(before);
  await boil('Runny');
  await cook.wait(300);
  await cook.tap('Stop');
  for (const words of ['Too soft', 'Too firm'])
    expect(await isUncovered(cook.button(words))).toBe(true);
});

test('an overdue yolk does not go back at +1 min', async ({ cook, openWith, boil }) => {
  await openWith('/boil');
  await boil('Jammy');
  await cook.wait(450 + 240);
  await expect(cook.text('Now: Firm')).toBeVisible();
  await cook.tap('+1 min');
  await expect(cook.countdowns()).toHaveText(['1:00']);
  await expect(cook.text('Now: Firm')).toBeVisible();
});

for (const display of [
  [320, 568, 1],
  [320, 568, 2],
  [390, 844, 1.5],
]) {
  test(`the limit, the soft-yolk line and the sum can be read at ${display.join(' × ')}`, async ({
    cook,
    openWith,
    setDisplay,
  }) => {
    await setDisplay(...display);
    await openWith('/boil');
    await cook.tap('Altitude');
    await cook.field('Altitude in metres').fill('3000');
    await cook.radio('Soft').click();
    await cook.tap('Add to pot');
    await cook.radio('Fully set').click();
    for (const words of ['choose Firm or Fully set', 'Held at the limit', 'held at 15:00']) {
      const line = cook.text(words).last();
      await line.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      expect(await isUncovered(line), words).toBe(true);
    }
  });
}

test('all seven yolks are clear of the panel, for a pot of two as well', async ({
  cook,
  openWith,
}) => {
  await openWith('/boil');
  await cook.radio('Soft').click();
  await cook.tap('Add to pot');
  await cook.radio('Jammy').click();
  for (const name of ['Runny', 'Fully set']) expect(await isUncovered(cook.radio(name))).toBe(true);
});

test.describe('with US measures', () => {
  test.use({ locale: 'en-US' });

  test('sizes have the carton’s words, and the tips name steaming and a cold start', async ({
    cook,
    openWith,
  }) => {
    await openWith('/boil');
    await expect(cook.radio('Large')).toBeChecked();
    for (const name of ['Jammy', 'Medium']) await cook.radio(name).click();
    await expect(cook.text('6:30 − 0:30 medium + 1:00 fridge')).toBeVisible();
    await cook.radio('Extra-large').click();
    await expect(cook.text('6:30 + 0:30 extra-large + 1:00 fridge')).toBeVisible();
    await expect(cook.text(/steam them under a lid|start in cold water/)).toHaveCount(2);
  });

  test('Start waits for a possible altitude, and the yolk follows unclamped times', async ({
    page,
    cook,
    openWith,
  }) => {
    await openWith('/boil');
    await cook.radio('Extra-large').click();
    await cook.radio('Just set').click();
    await cook.tap('Altitude');
    await cook.field('Altitude in feet').pressSequentially('52800');
    await expect(page.getByRole('alert')).toHaveText('Altitude can be 18044 ft at most.');
    await cook.tap('Altitude');
    await expect(cook.field('Altitude in feet')).toBeHidden();
    await expect(cook.button('Start')).toBeDisabled();
    await cook.tap('Altitude');
    await expect(cook.radio('Just set')).toContainText('10:00');
    await cook.field('Altitude in feet').fill('12,000');
    await cook.tap('Start');
    await expect(cook.countdowns()).toHaveText(['14:45']);
    await cook.wait(885 + 17);
    await expect(cook.text('Now: Just set')).toBeVisible();
  });
});
