import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  advanceTo,
  collectResponses,
  EGGS,
  ENDS_AT,
  MUCH_LATER,
  NOW,
  runOnFakeClock,
  scheduleEggs,
  withRepeats,
} from './doubles/phone';

async function openTab({ needsWorker = false, permission = 'granted' } = {}) {
  const tray = new Map<string, Shown>();
  const shownAt: number[] = [];
  const focus = vi.fn();
  const document = Object.assign(new EventTarget(), { hidden: true });

  class Shown {
    onclick?: () => void;
    tag: string;
    constructor(
      readonly title: string,
      readonly options: { tag: string },
    ) {
      this.tag = options.tag;
      tray.set(this.tag, this);
      shownAt.push(Date.now());
    }
    close() {
      tray.delete(this.tag);
    }
  }

  class Notification extends Shown {
    static permission = permission;
    static requestPermission = async () => (Notification.permission = 'granted');
    constructor(title: string, options: { tag: string }) {
      if (needsWorker) throw new TypeError('Illegal constructor');
      super(title, options);
    }
  }

  const serviceWorker = Object.assign(new EventTarget(), {
    getRegistration: async () => ({
      showNotification: async (title: string, options: { tag: string }) =>
        new Shown(title, options),
      getNotifications: async ({ tag }: { tag: string }) =>
        [...tray.values()].filter((shown) => shown.tag === tag),
    }),
  });

  vi.stubGlobal('Notification', Notification);
  vi.stubGlobal('document', document);
  // Node's own delivers outside the fake clock.
  vi.stubGlobal(
    'MessageChannel',
    class {
      port1 = { onmessage() {} };
      port2 = { postMessage: () => queueMicrotask(() => this.port1.onmessage()) };
    },
  );
  vi.stubGlobal('window', { focus });
  vi.stubGlobal('navigator', needsWorker ? { serviceWorker } : {});
  vi.resetModules();
  const { timerAlerts: alerts } = await import('@/services/alerts/timerAlerts.web');
  return { alerts, tray, shownAt, document, focus, serviceWorker };
}

runOnFakeClock();
afterEach(() => void vi.unstubAllGlobals());

describe.each([
  ['the page', false],
  ['the service worker', true],
])('through %s', (_, needsWorker) => {
  test('a hidden tab shows one notification, renewed by each repeat', async () => {
    const { alerts, tray, shownAt } = await openTab({ needsWorker });
    await scheduleEggs(alerts);
    await advanceTo(MUCH_LATER);
    expect(shownAt).toEqual([0, 30, 60, 90, 120].map((sec) => ENDS_AT + sec * 1000));
    expect([...tray.values()]).toMatchObject([
      { title: 'Soft eggs', options: { body: 'Time is up', renotify: true } },
    ]);
  });

  test('more time closes it', async () => {
    const { alerts, tray } = await openTab({ needsWorker });
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT);
    await scheduleEggs(alerts, ENDS_AT + 60_000);
    expect(tray.size).toBe(0);
  });

  test('cancelling closes it and ends the repeats', async () => {
    const { alerts, tray, shownAt } = await openTab({ needsWorker });
    const id = String(await scheduleEggs(alerts));
    await advanceTo(ENDS_AT);
    await alerts.cancel(id);
    await advanceTo(MUCH_LATER);
    expect([tray.size, shownAt.length]).toEqual([0, 1]);
    expect(await alerts.list()).toEqual([]);
  });
});

test.each([
  ['most of a timer', ENDS_AT - 20_000, withRepeats(ENDS_AT)],
  ['zero', ENDS_AT + 70_000, [ENDS_AT + 72_000, ENDS_AT + 90_000, ENDS_AT + 120_000]],
  ['every repeat', ENDS_AT + 600_000, [ENDS_AT + 602_000]],
])(
  'a hidden tab on a laptop that sleeps through %s notifies as soon as it can',
  async (_, wakesAt, times) => {
    const { alerts, shownAt } = await openTab();
    await scheduleEggs(alerts);
    await advanceTo(NOW + 10_000);
    // Timeouts stand still, as they do in sleep.
    vi.setSystemTime(wakesAt);
    await advanceTo(MUCH_LATER);
    expect(shownAt).toEqual(times);
  },
);

test('a click focuses the tab and opens the timer', async () => {
  const { alerts, tray, focus } = await openTab();
  const responses = collectResponses(alerts);
  await scheduleEggs(alerts);
  await advanceTo(ENDS_AT);
  tray.get(EGGS)?.onclick?.();
  expect(focus).toHaveBeenCalledOnce();
  expect(responses).toEqual([{ timerId: EGGS, action: 'open' }]);
  expect(tray.size).toBe(0);
});

test('a click that the service worker passes on opens the timer', async () => {
  const { alerts, serviceWorker } = await openTab({ needsWorker: true });
  for (const data of [null, 'other', { clickedTag: EGGS }]) {
    serviceWorker.dispatchEvent(new MessageEvent('message', { data }));
  }
  expect(collectResponses(alerts)).toEqual([{ timerId: EGGS, action: 'open' }]);
});

test('a visible tab shows nothing', async () => {
  const { alerts, document, shownAt } = await openTab();
  document.hidden = false;
  await scheduleEggs(alerts);
  await advanceTo(MUCH_LATER);
  expect(shownAt).toEqual([]);
});

test.each([
  ['before zero', ENDS_AT, withRepeats(ENDS_AT)],
  ['after zero', NOW - 300_000, withRepeats(NOW).slice(1)],
])('a visible tab that was loaded %s, and may make no sound, notifies', async (_, end, times) => {
  const { alerts, document, shownAt } = await openTab();
  document.hidden = false;
  vi.stubGlobal('navigator', { userActivation: { hasBeenActive: false } });
  await scheduleEggs(alerts, end);
  await advanceTo(MUCH_LATER);
  expect(shownAt).toEqual(times);
});

test('scheduling again replaces the alert', async () => {
  const { alerts, shownAt } = await openTab();
  await scheduleEggs(alerts);
  await scheduleEggs(alerts, MUCH_LATER);
  expect(await alerts.list()).toMatchObject([{ timerId: EGGS, fireAt: MUCH_LATER }]);
  await advanceTo(MUCH_LATER);
  expect(shownAt).toEqual([MUCH_LATER]);
});

test('schedules nothing until permission is given', async () => {
  const { alerts } = await openTab({ permission: 'default' });
  expect(await alerts.permissionStatus()).toBe('unasked');
  expect(await scheduleEggs(alerts)).toBeNull();
  expect(await alerts.requestPermission()).toBe('granted');
  expect(await scheduleEggs(alerts)).toBe(EGGS);
});

test('a browser without notifications counts as a refusal', async () => {
  const { alerts } = await openTab();
  vi.stubGlobal('Notification', undefined);
  expect(await alerts.requestPermission()).toBe('denied');
  expect(await scheduleEggs(alerts)).toBeNull();
});
