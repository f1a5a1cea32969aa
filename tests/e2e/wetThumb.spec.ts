import { expect, isUncovered, scrollPageTo, test as base } from './support/heldKitchen';

const test = base.extend({
  /** Touches one spot of the target, and again after each gap in seconds, whatever lies there by then. */
  touch: ({ page }, provide) =>
    provide(async (target, gaps = [], spot = ({ width, height }) => [width / 2, height / 2]) => {
      await target.scrollIntoViewIfNeeded();
      await page.clock.runFor(1000);
      const box = await target.boundingBox();
      const [x, y] = spot(box);
      await page.touchscreen.tap(box.x + x, box.y + y);
      for (const gap of gaps) {
        await page.clock.runFor(gap * 1000);
        await page.touchscreen.tap(box.x + x, box.y + y);
      }
    }),
});
test.use({ hasTouch: true });

const FIVE = { Tea: 300, Rice: 600, Stock: 900, Beans: 1200, Bread: 1500 };

const middleOf = async (target) => {
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
};

/** Aims at all the buttons first, and then touches them `gap` seconds apart. */
async function touchInTurn(page, buttons, gap) {
  const spots = [];
  for (const button of buttons) spots.push(await middleOf(button));
  for (const spot of spots) {
    await page.clock.runFor(gap * 1000);
    await page.touchscreen.tap(...spot);
  }
}

test.describe('with five timers', () => {
  const card = (page, id) => page.getByTestId(`timer-${id}`);

  test('two that ring are stopped 1.1 s apart, and no other is touched', async ({
    page,
    cook,
    openWith,
  }) => {
    await openWith('/timers', { ...FIVE, Tea: -9, Rice: -5 });
    await touchInTurn(
      page,
      ['Stop Tea', 'Stop Rice'].map((name) => cook.button(name).first()),
      1.1,
    );
    await expect(cook.button('(Stop|Pause|Resume)')).toHaveText(['Pause', 'Pause', 'Pause']);
    await expect(card(page, 'Rice')).toContainText('Stopped');
  });

  for (const [gap, viewport] of [
    [1.1, { width: 390, height: 844 }],
    [0.6, { width: 375, height: 812 }],
  ]) {
    test(`two are closed ${gap} s apart, and each Undo is its own`, async ({
      page,
      cook,
      openWith,
    }) => {
      await page.setViewportSize(viewport);
      await openWith('/timers', FIVE);
      const boxes = () => Promise.all(Object.keys(FIVE).map((id) => card(page, id).boundingBox()));
      const before = await boxes();
      await touchInTurn(page, ['Close Stock', 'Close Beans', 'Close Beans'].map(cook.button), gap);
      await cook.wait(60);
      expect(await boxes()).toEqual(before);
      await cook.tap('Undo Stock');
      await expect(cook.button('Close')).toHaveCount(4);
      await expect(card(page, 'Beans')).toContainText('Closed');
      for (const tab of ['Home', 'Timers']) await cook.openTab(tab);
      await expect(card(page, 'Beans')).toHaveCount(0);
    });
  }

  test('Pause counts just as another timer rings', async ({ page, cook, openWith }) => {
    await openWith('/timers', { ...FIVE, Bread: 3 });
    await touchInTurn(page, [cook.button('Pause Tea')], 3.1);
    await expect(cook.button('Resume Tea')).toBeVisible();
    await cook.expectSounding(true);
  });

  test('a touch on its own Pause does not stop a timer that has just rung', async ({
    page,
    cook,
    openWith,
  }) => {
    await openWith('/timers', { ...FIVE, Tea: 3 });
    await touchInTurn(page, [cook.button('Pause Tea')], 3.1);
    await expect(card(page, 'Tea').getByRole('button', { name: 'Stop Tea' })).toBeVisible();
  });

  test('Pause and Resume both count 0.6 s apart, and once at 0.3 s', async ({
    cook,
    openWith,
    touch,
  }) => {
    await openWith('/timers', FIVE);
    await touch(cook.button('Pause Tea'), [0.6]);
    await touch(cook.button('Pause Rice'), [0.3]);
    await expect(cook.button('Resume')).toHaveAccessibleName('Resume Rice');
  });

  test('Stop twice at 320×568 stops two', async ({ page, cook, openWith, touch }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openWith('/', { ...FIVE, Tea: -9, Rice: -5 });
    await touch(cook.button('Stop Tea'), [0.6]);
    await expect(cook.button('Stop')).toHaveCount(0);
  });

  test('a sixth comes into view', async ({ page, cook, openWith }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openWith('/', FIVE);
    await cook.tap('Quick actions');
    await page.getByRole('dialog').getByRole('button', { name: 'Add timer' }).click();
    await cook.tap('1 min');
    await cook.tap('Start');
    await expect.poll(() => isUncovered(cook.button('Pause 1:00 timer'))).toBe(true);
  });

  test('a dial that was scrolled away comes back when it rings', async ({
    page,
    cook,
    openWith,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openWith('/timers/Tea', FIVE);
    await scrollPageTo(cook.text('Other timers'), 900);
    expect(await isUncovered(cook.countdowns().first())).toBe(false);
    await cook.wait(300);
    await expect.poll(() => isUncovered(cook.countdowns().first())).toBe(true);
  });

  test('at 740×360 a second message replaces the first, and covers no Stop', async ({
    page,
    cook,
    openWith,
  }) => {
    await page.setViewportSize({ width: 740, height: 360 });
    await openWith('/timers/Tea', { ...FIVE, Bread: 3 });
    for (const words of ['Restart', 'Close']) await cook.tap(words);
    await cook.wait(3);
    await expect(cook.button('Dismiss')).toHaveText([/Closed: Tea/]);
    expect(await isUncovered(cook.button('Stop Bread'))).toBe(true);
  });
});

test('the ringing bar moves nothing on Home, and ignores a touch as it comes', async ({
  page,
  cook,
  openWith,
}) => {
  await openWith('/', { Tea: 3, Rice: 600, Toast: 6 });
  const boxes = () =>
    Promise.all(['Boil an egg', 'Again', 'Rice'].map((words) => cook.button(words).boundingBox()));
  const before = await boxes();
  await page.clock.runFor(3100);
  const stop = await middleOf(cook.button('Stop Tea'));
  await page.touchscreen.tap(...stop);
  await page.clock.runFor(3000);
  expect(await middleOf(cook.button('Stop Tea'))).toEqual(stop);
  const other = await middleOf(cook.button('Stop Toast'));
  await page.touchscreen.tap(...stop);
  await expect(cook.button('Stop')).toHaveAccessibleName('Stop Toast');
  expect([await boxes(), await middleOf(cook.button('Stop Toast'))]).toEqual([before, other]);
});

test('a touch on a message only dismisses it', async ({ page, cook, openWith, touch }) => {
  await openWith('/timers/Tea', FIVE);
  await cook.tap('Restart');
  await touch(cook.text('Restarted: Tea'), [0.3]);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page).toHaveURL('/timers/Tea');
});

for (const gap of [0.2, 0.4]) {
  test(`a thumb that lands again after ${gap} s starts, stops and answers a pot once`, async ({
    page,
    cook,
    openWith,
    touch,
  }) => {
    await openWith('/boil');
    await cook.radio('Soft').click();
    await cook.tap('Add to pot');
    await cook.radio('Firm').click();
    await touch(cook.button('Start'), [gap]);
    await touch(cook.button('Edit timer'), [gap]);
    await touch(cook.button('Save'), [gap]);
    await cook.wait(380);
    await touch(cook.button('Stop Soft egg'), [gap]);
    await cook.wait(300);
    await touch(cook.button('Stop Firm egg'), [gap]);
    await touch(cook.button('Ice bath'), [gap]);
    await expect(cook.button('Pause Ice bath')).toBeVisible();
    await touch(cook.button('Close Ice bath'), [gap]);
    await expect(cook.button('Undo')).toBeVisible();

    await touch(cook.button('Too soft'), [gap]);
    await expect(page).toHaveURL('/');
    await touch(cook.button('Again'), [gap]);
    await expect(cook.countdowns()).toHaveText(['6:30', '10:45']);
  });
}

test('a second Start, Stop or Ice bath, however late, pauses nothing', async ({
  cook,
  openWith,
  touch,
}) => {
  const nearItsLeft = ({ height }) => [4, height / 2];
  await openWith('/boil');
  await cook.radio('Soft').click();
  await cook.tap('Add to pot');
  await cook.radio('Firm').click();
  await touch(cook.button('Start'), [0.8], nearItsLeft);
  await cook.wait(375);
  await touch(cook.button('Stop Soft egg'), [0.6, 2]);
  await cook.wait(255);
  await touch(cook.button('Ice bath'), [0.8]);
  await expect(cook.button('Pause Ice bath')).toBeVisible();
});

test('Ice bath on a card scrolls no other timer under the thumb', async ({
  page,
  cook,
  openWith,
  boil,
  touch,
}) => {
  await openWith('/boil');
  await boil('Soft');
  await page.goto('/timers');
  for (const label of ['Rice', 'Tea', 'Stock', 'Beans']) await cook.addTimer(label, '20');
  await cook.wait(375);
  await touch(cook.button('Ice bath').first(), [1]);
  await expect(cook.text('Ice bath started')).toBeInViewport();
  await expect(cook.countdowns()).toHaveText([...Array(4).fill('13:43'), '4:59']);
});

test('+1 min counts each time on a dial with huge text', async ({
  cook,
  openWith,
  setDisplay,
  boil,
  touch,
}) => {
  await setDisplay(390, 844, 2);
  await openWith('/boil');
  await boil('Runny');
  await cook.wait(300);
  await touch(cook.button('+1 min'), [0.3, 0.6]);
  await expect(cook.countdowns()).toHaveText(['3:00']);
});

test('a mouse’s and a keyboard’s single presses all count, with no time between them', async ({
  page,
  cook,
  openWith,
  boil,
}) => {
  await openWith('/boil');
  await boil('Runny', 'Soft', 'Jammy', 'Firm');
  await cook.wait(500);
  await cook.tap('Stop Runny');
  await cook.tap('Stop Soft');
  await cook.button('Stop Jammy').first().press('Enter');
  await cook.button('Pause Firm').focus();
  await page.keyboard.press('Enter');
  await expect(cook.button('Resume Firm')).toBeVisible();
});
