import { test as base, expect } from '@playwright/test';

const beginningWith = (words) =>
  new RegExp(`^${words.replace(/[+.]/g, '\\$&').replaceAll(' ', '\\s')}`);

/** Runs in the page: notes what it plays and which notifications it raises. */
function listenForAlarms() {
  const players = new Set();
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    players.add(this);
    return play.call(this);
  };
  window.isSounding = () =>
    [...players].some((player) => !player.paused && !player.muted && player.currentTime > 0);
  window.hasPlayed = () => players.size > 0;
  window.notified = [];
  window.Notification = new Proxy(Notification, {
    construct: (target, values) => (window.notified.push(values[0]), new target(...values)),
  });
}

export function cookOn(page) {
  const cook = {
    button: (words) => page.getByRole('button', { name: beginningWith(words) }),
    radio: (words) => page.getByRole('radio', { name: beginningWith(words) }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    text: (words) => page.getByText(words).filter({ visible: true }),
    countdowns: () => page.getByRole('timer'),
    tap: (words) => cook.button(words).first().click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),

    /** Time then moves only by `wait`. */
    async holdClock() {
      await page.clock.install({ time: new Date('2027-01-06T07:00:00Z') });
      await page.clock.pauseAt(new Date('2027-01-06T07:00:01Z'));
    },
    wait: (seconds) => page.clock.fastForward(seconds * 1000),

    /** Starts from the Timers tab. */
    async addTimer(label, minutes, seconds = '') {
      await cook.tap('Add timer');
      await cook.field('Label').fill(label);
      await cook.field('Minutes').fill(minutes);
      await cook.field('Seconds').fill(seconds);
      await cook.tap('Start');
    },

    async store(entries) {
      await page.goto('/metadata.json');
      await page.evaluate(
        (all) => all.forEach(({ name, value }) => localStorage.setItem(name, value)),
        entries,
      );
    },

    hideTab: () =>
      page.evaluate(() => {
        Object.defineProperties(document, {
          hidden: { value: true },
          visibilityState: { value: 'hidden' },
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }),
    expectSounding: (sounding) =>
      expect.poll(() => page.evaluate(() => window.isSounding())).toBe(sounding),
    alarmsSoFar: () =>
      page.evaluate(() => ({ played: window.hasPlayed(), notified: window.notified })),
  };
  return cook;
}

/** Every test that has a cook also checks that the console stayed clean. */
export const test = base.extend({
  async cook({ page, context }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each request that fails when a test goes offline.
      const isOurs = !message.text().includes('ERR_INTERNET_DISCONNECTED');
      if (isOurs && ['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    await context.addInitScript(listenForAlarms);
    await provide(cookOn(page));
    expect(complaints).toEqual([]);
  },
});

/** For tests of screens, which the service worker does not change. It is slow to install. */
export const screenTest = test.extend({
  async context({ context }, provide) {
    // Playwright's own block logs a warning.
    await context.addInitScript(() => delete Navigator.prototype.serviceWorker);
    await provide(context);
  },
});

export { expect };
