import { LOSS_KINDS } from '../../src/application/saved/state';
import { storedKitchen, storedTimer } from '../fixtures/kitchens';
import { cookOn, expect, test } from './support/cook';
import { layoutFaults } from './support/layoutFaults';

const storedState = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('kitchen')));

async function secondTab(context, path) {
  const page = await context.newPage();
  await page.goto(path);
  return cookOn(page);
}

test('two tabs that write at the same moment lose nothing', async ({ page, context, cook }) => {
  const taps = 90;
  const paused = { state: 'paused', endsAt: null, remainingSec: 60 };
  await cook.store(storedKitchen({ timers: [storedTimer('rice', 'Rice', 60, paused)] }));
  await page.goto('/timers/rice');
  const other = await secondTab(context, '/timers/rice');
  const buttons = [cook, other].map((each) => each.button('+1 min'));
  for (const button of buttons) await expect(button).toBeVisible();

  // Each tap waits only for the tab's turn at the lock, so the two tabs write in close alternation.
  const tapAway = async (button, times) => {
    for (let tap = 0; tap < times; tap++) {
      button.click();
      await navigator.locks.request('kitchen', () => {});
    }
  };
  await Promise.all(buttons.map((button) => button.evaluate(tapAway, taps)));

  for (const each of [cook, other]) await expect(each.countdowns()).toHaveText(['3:01:00']);
  await expect
    .poll(async () => (await storedState(page)).timers[0].remainingSec)
    .toBe(60 + 2 * taps * 60);
});

test('a change that is still waiting for the lock outlasts a reload', async ({ page, cook }) => {
  await page.goto('/timers');
  await page.evaluate(() => void navigator.locks.request('kitchen', () => new Promise(() => {})));
  await cook.addTimer('Rice', '10');
  expect(await storedState(page)).toBeNull();
  await page.reload();
  await expect(cook.button('Close Rice')).toBeVisible();
});

test('a page on plain HTTP, which has no Web Locks, still saves', async ({ page, cook }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.locks;
    Object.defineProperty(window, 'isSecureContext', { value: false });
  });
  await page.goto('/timers');
  await cook.addTimer('Rice', '10');
  await expect.poll(() => storedState(page)).toMatchObject({ timers: [{ label: 'Rice' }] });
});

test('entries saved in two tabs at once are both kept, and a delete shows in both', async ({
  page,
  context,
  cook,
}) => {
  await page.goto('/recipes/crepes/log');
  const other = await secondTab(context, '/recipes/pancakes/log');
  await cook.field('Note').fill('From the first tab');
  await other.field('Note').fill('From the second tab');
  await Promise.all([cook, other].map((each) => each.button('Save').dispatchEvent('click')));
  for (const each of [cook, other]) {
    await expect(each.text(/^From the \w+ tab$/)).toHaveCount(2);
    await expect(each.text(/^20 eggs$/)).toBeVisible();
  }

  await cook.tap('Delete entry: Cr');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(other.text(/^From the \w+ tab$/)).toHaveText(['From the second tab']);
});

test('a draft that is saved in one tab closes its form in the other', async ({
  page,
  context,
  cook,
}) => {
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('Only once');
  const other = await secondTab(context, '/recipes/crepes/log');
  await expect(other.field('Note')).toHaveValue('Only once');
  await cook.tap('Save');
  await expect(other.text(/^10 eggs$/)).toBeVisible();
  await expect(other.button('Save')).toHaveCount(0);
});

test('damage is named until it is dismissed, and the rest is there', async ({ page, cook }) => {
  const timers = [storedTimer('rice', 'Rice', 600), storedTimer('tea', 'Tea', 60, { endsAt: 7 })];
  const entries = storedKitchen({ logs: 60, timers })
    .filter(({ name }) => !name.endsWith('/0'))
    .map(({ name, value }) => ({ name, value: value.replace('"cookCount":60', '"cookCount":6') }));
  await cook.store(entries);
  await page.goto('/progress');
  const notice = cook.text('A timer could not be read');
  await expect(notice).toContainText('Up to 25 entries are missing');
  await expect(page.getByTestId('log-entry').first()).toContainText('Dish 60.');
  await expect
    .poll(() => storedState(page))
    .toMatchObject({ timers: [{ id: 'rice' }], progress: { cookCount: 35 } });

  await page.reload();
  await expect(notice).toBeVisible();
  await cook.tap('Got it');
  await expect(notice).toBeHidden();
  await expect.poll(async () => (await storedState(page)).losses).toEqual([]);
});

test('a notice of every loss in large text scrolls, and leaves room for the screen', async ({
  page,
  context,
  cook,
}) => {
  const losses = LOSS_KINDS.map((kind) => ({ kind, key: 'kitchen', count: 2 }));
  const [{ name, value }] = storedKitchen({});
  await cook.store([{ name, value: JSON.stringify({ ...JSON.parse(value), losses }) }]);
  const browser = await context.newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/recipes/crepes/log');
  await expect(cook.text('A setting could not be read')).toBeInViewport();
  await expect(cook.button('Save')).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(layoutFaults)).toEqual([]);
  await page.mouse.move(160, 140);
  await page.mouse.wheel(0, 9000);
  await expect(cook.button('Got it')).toBeInViewport({ ratio: 1 });
});
