import { storedKitchen, storedTimer } from '../../fixtures/kitchens';
import { screenTest as base } from './cook';

export { expect } from './cook';

export const test = base.extend({
  /** Holds the clock, and opens `path` with timers given as `{ label: secondsLeft }`. */
  openWith: ({ page, cook }, provide) =>
    provide(async (path, timers = {}) => {
      await cook.holdClock();
      const now = await page.evaluate(() => Date.now());
      const stored = Object.entries(timers).map(([label, left]) =>
        storedTimer(label.replace(' ', '-'), label, left, {
          endsAt: new Date(now + left * 1000).toISOString(),
        }),
      );
      if (stored.length > 0) await cook.store(storedKitchen({ timers: stored }));
      await page.goto(path);
      await page.getByRole('heading', { level: 1 }).waitFor();
    }),

  /** Starts a pot of these yolks from Boil an egg. */
  boil: ({ page, cook }, provide) =>
    provide(async (first, ...others) => {
      await cook.radio(first).click();
      for (const name of others) {
        await cook.tap('Add to pot');
        await cook.radio(name).click();
      }
      await cook.tap('Start');
      await page.getByRole('heading', { name: `${first} egg` }).waitFor();
    }),

  setDisplay: ({ page, context }, provide) =>
    provide(async (width, height, textScale) => {
      const browser = await context.newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      await page.setViewportSize({ width, height });
    }),
});

/** Whether the target is on the screen from top to bottom, with nothing lying over it. */
export const isUncovered = (target) =>
  target.evaluate((element) => {
    const { left, top, bottom, width } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) =>
      element.contains(document.elementFromPoint(left + width / 2, y)),
    );
  });

export const scrollPageTo = (inside, top) =>
  inside.evaluate((element, to) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    element.scrollTop = to;
  }, top);
