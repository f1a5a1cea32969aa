import { expect, test as base } from './support/heldKitchen';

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

for (const gap of [0.2, 0.5, 0.6, 0.9]) {
  test.describe(`a thumb that lands again after ${gap} s`, () => {
    test('on Timers stops one alarm, pauses once, closes one timer and undoes it', async ({
      cook,
      openWith,
      touch,
    }) => {
      await openWith('/timers', { Poach: -9, Toast: -5, Tea: 300, Rice: 600 });
      await touch(cook.button('Stop Poach'), [gap]);
      await cook.wait(1);
      await touch(cook.button('Pause Rice'), [gap]);
      await touch(cook.button('Close Tea'), [gap]);
      await expect(cook.button('Close')).toHaveCount(2);
      await touch(cook.button('Undo'), [gap]);
      await expect(cook.button('(Stop|Pause|Resume)')).toHaveText(['Stop', /Pause/, /Resume/]);
    });

    test('on a ringing card’s +1 min adds two minutes', async ({ page, cook, openWith, touch }) => {
      await openWith('/timers', { Toast: -5, Tea: 30, Rice: 600 });
      await touch(cook.button('+1 min Toast'), [gap]);
      await cook.wait(1);
      await expect(page).toHaveURL('/timers');
      await expect(cook.countdowns()).toHaveText([/^0:2\d/, '1:59', /^9:5\d/]);
    });

    test('on the ringing bar stops one alarm', async ({ cook, openWith, touch }) => {
      await openWith('/', { Poach: -9, Toast: -5, Tea: -3 });
      await touch(cook.button('Stop Poach'), [gap]);
      await cook.wait(1);
      await expect(cook.button('Stop')).toHaveCount(2);
    });

    test('on a toast only dismisses it', async ({ page, cook, openWith, touch }) => {
      await openWith('/timers', FIVE);
      const spots = [
        [cook.text('Restarted: Tea'), undefined],
        [cook.button('Undo'), ({ height }) => [-2, height / 2]],
      ];
      for (const [target, spot] of spots) {
        await cook.tap('Restart Tea');
        await touch(target, [gap], spot);
        await expect(page.getByRole('alert')).toHaveCount(0);
        await expect(cook.button('Pause')).toHaveCount(5);
      }
    });

    test('through a whole pot starts, stops and answers once', async ({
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
      await expect(cook.button('Pause Soft egg')).toBeVisible();
      await touch(cook.button('Edit timer'), [gap]);
      await touch(cook.button('Save'), [gap]);
      await cook.wait(380);
      await touch(cook.button('Stop Soft egg'), [gap]);
      await expect(cook.button('Pause Firm egg')).toBeVisible();
      await cook.wait(300);
      await touch(cook.button('Stop Firm egg'), [gap]);
      await touch(cook.button('Ice bath'), [gap]);
      await expect(cook.button('Pause Ice bath')).toBeVisible();
      await touch(cook.button('Close Ice bath'), [gap]);
      await expect(cook.button('Undo')).toBeVisible();

      await touch(cook.button('Too soft'), [gap]);
      await expect(page).toHaveURL('/');
      await touch(cook.button('Again'), [gap]);
      await expect(page.getByRole('heading', { name: 'Soft egg' })).toBeVisible();
      await expect(cook.countdowns()).toHaveText(['6:30', '10:45']);
    });
  });
}

test('each tap renews the list’s hold, and nothing else does', async ({
  page,
  cook,
  openWith,
  touch,
}) => {
  const riceTop = async () => (await cook.button('Pause Rice').boundingBox()).y;
  await openWith('/timers', { Toast: -5, Rice: 600, Tea: 700.3 });
  const before = await riceTop();
  await touch(cook.button('Stop Toast'), [0.6, 0.6, 0.6]);
  await page.clock.runFor(900);
  expect(await riceTop()).toBe(before);
  await page.clock.runFor(100);
  await expect.poll(riceTop).toBeLessThan(before);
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
  await expect(cook.button('Pause Firm')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(cook.button('Resume Firm')).toBeVisible();
});
