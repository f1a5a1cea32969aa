import { expect } from './cook';

/** A cook at the hob, whose clock is held. Nothing here scrolls, unless its name says so. */
export function hobOn(page, cook) {
  const hob = {
    step: (order) => page.getByTestId(`step-${order}`).filter({ visible: true }),
    current: () => page.locator('[aria-current="step"]').filter({ visible: true }),
    soonest: () => page.getByTestId('soonest-timers').filter({ visible: true }),
    chip: (words) => hob.soonest().getByRole('button', { name: words }),

    async press(button) {
      await expect(button).toBeInViewport({ ratio: 0.5 });
      await button.click();
      await cook.wait(1);
    },
    /** Of two buttons with one name, the later is the dock's. */
    async tap(...names) {
      for (const words of names) await hob.press(cook.button(words).last());
    },
    startTimer: () => hob.press(hob.current().getByRole('button', { name: /^Start timer/ })),

    async expectAtTop(order) {
      const gap = (card) => {
        let scroller = card.parentElement;
        while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
        return Math.abs(card.getBoundingClientRect().top - scroller.getBoundingClientRect().top);
      };
      await expect.poll(() => hob.step(order).evaluate(gap)).toBeLessThan(12);
    },
    async expectAt(title, order) {
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
      await expect(hob.current()).toContainText(`Step ${order} of`);
      await hob.expectAtTop(order);
    },

    /** Opens a recipe by its address, and cooks it as far as a step. */
    async cookTo(id, order, moreServings = 0) {
      await page.goto(`/recipes/${id}`);
      await hob.tap(...Array(moreServings).fill('More servings'));
      await hob.tap('Start cooking', ...Array(order - 1).fill('Next step'));
    },
  };
  return hob;
}
