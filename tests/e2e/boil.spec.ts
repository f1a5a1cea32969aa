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
  await expect(cook.text('+2 eggs')).toBeVisible();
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
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.reload();
  await expect(heading(page)).toHaveText('Firm egg');

  await cook.wait(140);
  await cook.tap('Stop');
  await expect(cook.text('+4 eggs')).toBeVisible();
  await page.reload();
  await expect(cook.text('needs only a dip')).toBeVisible();
  await expect(cook.button('Just right')).toBeVisible();
  await cook.tap('Ice bath');
  await expect(cook.countdowns()).toHaveText(['5:00']);
  await cook.wait(300);
  await cook.tap('Stop');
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
  await expect(cook.text('6:30 + 1:00 fridge + 0:15 taste')).toBeVisible();
  await cook.tap('Taste');
  await cook.button('Shorter').dblclick();
  await expect(cook.text('6:30 + 1:00 fridge − 0:15 taste')).toBeVisible();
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
  await expect(cook.button('Again').first()).toHaveAccessibleName(/Jammy 7:30/);
  for (const label of ['Soft egg', 'Soft egg 2']) {
    await page.getByRole('button', { name: /^Again.*Soft 6:15/ }).click();
    await expect(heading(page)).toHaveText(label);
    await cook.wait(60);
    await cook.tap('Back');
  }
  await cook.wait(315);
  await expect(page.getByRole('alert').last()).toContainText('the Soft eggs from pot 2');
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
    await expect(cook.radio('Medium')).toHaveAccessibleName('Medium, large');
    await expect(cook.radio('Large')).toContainText('extra-large or jumbo');
    await expect(cook.text(/steam them under a lid|start in cold water/)).toHaveCount(2);
  });

  test('Start waits for a possible altitude, and the yolk follows unclamped times', async ({
    page,
    cook,
    openWith,
  }) => {
    await openWith('/boil');
    await cook.radio('Large').click();
    await cook.radio('Just set').click();
    await cook.tap('Altitude');
    await cook.field('Altitude in feet').pressSequentially('52800');
    await expect(page.getByRole('alert')).toHaveText('Altitude can be 18044 ft at most.');
    await expect(cook.button('Start')).toBeDisabled();
    await expect(cook.radio('Just set')).toContainText('10:00');
    await cook.field('Altitude in feet').fill('12,000');
    await cook.tap('Start');
    await expect(cook.countdowns()).toHaveText(['14:45']);
    await cook.wait(885 + 17);
    await expect(cook.text('Now: Just set')).toBeVisible();
  });
});
