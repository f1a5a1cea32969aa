import { storedKitchen, storedTimer } from '../fixtures/kitchens';
import { expect, test } from './support/cook';

/** Runs in the page. As in WebKit, the first lock needs a tap, and hiding the tab drops them all. */
function webKitWakeLock() {
  const locks = [];
  let wasTapped = false;
  addEventListener('pointerup', () => (wasTapped = true), true);
  window.refusals = 0;
  window.locksHeld = () => locks.filter(({ released }) => !released).length;
  window.setHidden = (hidden) => {
    if (hidden) locks.forEach((lock) => lock.release());
    Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  navigator.wakeLock.request = async () => {
    if (!wasTapped || document.hidden) {
      window.refusals++;
      throw new DOMException('Permission was denied', 'NotAllowedError');
    }
    const lock = { released: false, release: async () => void (lock.released = true) };
    locks.push(lock);
    return lock;
  };
}

test('a refused wake lock is taken at the next tap, again on return, and let go on leaving', async ({
  page,
  cook,
}) => {
  const expectHeld = (count) => expect.poll(() => page.evaluate('locksHeld()')).toBe(count);
  await page.addInitScript(webKitWakeLock);
  await cook.store(storedKitchen({ timers: [storedTimer('rice', 'Rice', 600)] }));
  await page.goto('/timers/rice');
  await page.waitForFunction('refusals > 0');
  await expectHeld(0);

  await cook.countdowns().first().click();
  await expectHeld(1);
  await cook.tap('+1 min');
  await expectHeld(1);

  await page.evaluate('setHidden(true)');
  await expectHeld(0);
  await page.evaluate('setHidden(false)');
  await expectHeld(1);

  await cook.tap('Back');
  await cook.openTab('Progress');
  await expectHeld(0);
});
