import { expect, screenTest as test } from './support/cook';
import { crowdedKitchen, EVERY_SCREEN } from './support/everyScreen';
import { layoutFaults } from './support/layoutFaults';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** The app reads the text size as it loads, but follows the window. Taps are made at the tightest. */
const DISPLAYS = [
  { standard: 32, tightest: { width: 320, height: 640 } },
  { standard: 16, tightest: { width: 320, height: 568 } },
];
const USUAL_WINDOW = { width: 390, height: 844 };

const TEXT_COLORS = { light: 'rgb(30, 19, 14)', dark: 'rgb(244, 236, 227)' };

const addAxe = (page) => page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

/** Every rule runs. Describing the elements that pass, and sending that back, is what is left out. */
const axeViolations = (page) =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
  });

async function resize(page, size) {
  const dialogs = page.locator('[aria-modal="true"]');
  const open = await dialogs.count();
  await page.setViewportSize(size);
  // The app hears of the size in one frame, measures in the next, and is redrawn by the third.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
  await expect(dialogs).toHaveCount(open);
}

function expectToFit(page, standard) {
  const message = `${page.viewportSize().width} wide, with text of ${standard} px`;
  return expect.poll(() => page.evaluate(layoutFaults), { message }).toEqual([]);
}

for (const [name, [path, ...taps]] of Object.entries(EVERY_SCREEN)) {
  for (const ringing of [false, true]) {
    test(`${name}${ringing ? ', while a timer rings,' : ''} passes axe in both themes and fits every size`, async ({
      page,
      context,
      cook,
    }) => {
      const browser = await context.newCDPSession(page);
      for (const { standard, tightest } of DISPLAYS) {
        await cook.store(crowdedKitchen(ringing));
        await browser.send('Page.setFontSizes', { fontSizes: { standard } });
        await page.setViewportSize(tightest);
        await page.goto(path);
        await expect(page.locator('html')).toHaveCSS('font-size', `${standard}px`);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        for (const words of taps) await cook.tap(words);
        await expectToFit(page, standard);
        await resize(page, USUAL_WINDOW);
        await expectToFit(page, standard);
      }
      await addAxe(page);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await expect(page.getByRole('heading', { level: 1, includeHidden: true }).last()).toHaveCSS(
          'color',
          TEXT_COLORS[colorScheme],
        );
        expect(await axeViolations(page), colorScheme).toEqual([]);
      }
    });
  }
}

test('with the keyboard up, the field and its button are both in reach', async ({ page, cook }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  for (const [path, field, button] of [
    ['/add-timer', 'Seconds', 'Start'],
    ['/recipes/crepes/log', 'Note', 'Save'],
  ]) {
    await page.goto(path);
    await cook.field(field).click();
    await expect(cook.field(field)).toBeInViewport({ ratio: 0.9 });
    await expect(cook.button(button)).toBeInViewport({ ratio: 1 });
  }
});

test('the keyboard never reaches a tab that is out of view', async ({ page, cook }) => {
  await page.goto('/');
  for (const name of ['Recipes', 'Progress', 'Timers']) await cook.openTab(name);
  await expect(cook.text('Badges')).toHaveCount(0);
  const reached = new Set();
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    reached.add(
      await page.evaluate(() => !!document.activeElement.closest('[aria-hidden="true"]')),
    );
  }
  expect([...reached]).toEqual([false]);
  await addAxe(page);
  expect(await axeViolations(page)).toEqual([]);
});

test('an egg can be boiled by keyboard alone, with the focus always visible', async ({
  page,
  cook,
}) => {
  async function press(target, key) {
    await target.waitFor();
    for (
      let tabs = 0;
      tabs < 40 && !(await target.evaluate((each) => each === document.activeElement));
      tabs++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await expect(target).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press(key);
  }
  await cook.holdClock();
  await page.goto('/');
  await press(cook.button('Quick actions'), 'Enter');
  await press(page.getByRole('dialog').getByRole('button', { name: 'Boil an egg' }), 'Space');
  await press(cook.radio('Small'), 'Space');
  await press(cook.radio('Soft'), 'Enter');
  await press(page.getByRole('checkbox', { name: 'Water boiling' }), 'Space');
  await expect(page.getByRole('checkbox', { name: 'Water boiling' })).toBeChecked();
  await press(cook.button('Start'), 'Enter');
  await press(cook.button('Pause'), 'Space');
  await expect(cook.button('Resume')).toBeFocused();
  await expect(cook.countdowns()).toHaveAccessibleName('5 minutes 45 seconds left');
});
