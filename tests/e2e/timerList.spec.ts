import { expect, isUncovered, scrollPageTo, test } from './support/heldKitchen';

const pans = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`Pan ${index}`, 600 + index]));

const expectStopInView = (cook) =>
  expect
    .poll(async () => Promise.all((await cook.button('Stop').all()).map(isUncovered)))
    .toContain(true);

for (const [label, ...display] of [
  ['Tea', 390, 844, 1],
  ['W'.repeat(40), 320, 568, 2],
]) {
  test(`Stop is in view however the list is scrolled at ${display.join(' × ')}`, async ({
    page,
    cook,
    openWith,
    setDisplay,
  }) => {
    await setDisplay(...display);
    await openWith('/timers', { ...pans(6), [label]: 60 });
    await cook.tap('Add timer');
    await cook.wait(61);
    await cook.tap('Back');
    await expect(page.getByRole('tab', { name: 'Timers' })).toContainText('7');
    await expectStopInView(cook);
    for (const top of [0, 20, 40, 100, 400, 9000]) {
      await scrollPageTo(cook.button('Add timer'), top);
      await cook.wait(1);
      await expectStopInView(cook);
    }
  });
}

test('Stop is in view after a scroll that ended as the list was covered', async ({
  cook,
  openWith,
}) => {
  await openWith('/timers', { ...pans(6), Tea: 60 });
  await cook.button('Add timer').evaluate((button) => (button.scrollIntoView(), button.click()));
  await cook.wait(61);
  await cook.tap('Back');
  await expectStopInView(cook);
});

test('two Restarts undo to the time before the first', async ({ cook, openWith }) => {
  await openWith('/timers', { Stock: 1727 });
  for (const seconds of [1, 2]) {
    await cook.tap('Restart');
    await cook.wait(seconds);
  }
  await cook.tap('Undo');
  await expect(cook.countdowns()).toHaveText(['28:44']);
});

test('four quick closes get four Undos, which bring them back in their order', async ({
  cook,
  openWith,
}) => {
  await openWith('/timers', pans(4));
  for (const index of [3, 2, 1, 0]) await cook.tap(`Close Pan ${index}`);
  await cook.wait(9);
  await expect(cook.button('Undo')).toHaveCount(4);
  for (let count = 0; count < 4; count++) await cook.tap('Undo');
  await expect(cook.countdowns()).toHaveText(['9:51', '9:52', '9:53', '9:54']);
});

test('the limit’s message goes with a start that works', async ({ cook, openWith }) => {
  await openWith('/boil', pans(9));
  await cook.radio('Soft').click();
  await cook.tap('Add to pot');
  await cook.radio('Firm').click();
  await cook.tap('Start');
  await expect(cook.text('Close a timer to add another.')).toBeVisible();
  await cook.radio('Soft').click();
  await cook.tap('Start');
  await expect(cook.button('Pause Firm')).toBeVisible();
  await expect(cook.text('Close a timer to add another.')).toHaveCount(0);
});

test('minutes are taken as they are typed, and the last four timers are offered again', async ({
  page,
  cook,
  openWith,
}) => {
  await openWith('/timers');
  for (const minutes of ['1', '١٠', '5:49', '7½', '2']) await cook.addTimer('', minutes);
  await expect(cook.countdowns()).toHaveText(['1:00', '10:00', '5:49', '7:30', '2:00']);
  await cook.tap('Add timer');
  await cook.field('Minutes').fill('7.5');
  await expect(cook.button('Start')).toHaveText('Start · 7:30');
  await cook.field('Minutes').fill('7.30');
  await cook.tap('Start');
  await expect(page.getByRole('alert')).toContainText('7:30 or 7:18');
  await cook.field('Minutes').fill('9'.repeat(100_000));
  await expect(page.getByRole('alert')).toHaveText(/^Minutes .*too long/);
  await expect(cook.button('Again')).toHaveText([/^2:00/, /^7:30/, /^5:49/, /^10:00/]);
  await cook.tap('Again');
  await expect(cook.button('Pause 2:00 timer')).toHaveCount(2);
});

test('a timer is renamed and its time set, though another rings meanwhile', async ({
  page,
  cook,
  openWith,
}) => {
  await openWith('/timers/Rice', { Rice: 600, Tea: 30 });
  await cook.tap('Edit timer');
  await cook.field('Label').fill('Brown rice');
  await cook.wait(30);
  await page.getByRole('dialog').getByRole('button', { name: 'Stop Tea' }).click();
  await cook.tap('Save');
  await expect(page.getByRole('heading', { name: 'Brown rice' })).toBeVisible();
  await expect(cook.countdowns()).toHaveText(['9:30']);
  await cook.tap('Edit timer');
  await expect(cook.field('Minutes')).toHaveValue('9');
  await expect(cook.field('Seconds')).toHaveValue('30');
  await cook.field('Minutes').fill('15:00');
  await cook.tap('Save');
  await expect(cook.countdowns()).toHaveText(['15:00']);
  await cook.tap('Restart');
  await expect(cook.countdowns()).toHaveText(['11:00']);
});

test('a nudge is taken off the time that is left at Save, for the whole pot', async ({
  page,
  cook,
  openWith,
  boil,
}) => {
  await openWith('/boil');
  await boil('Soft', 'Jammy', 'Firm');
  await cook.tap('Edit timer');
  for (let count = 0; count < 3; count++) await cook.tap('−15 s');
  await cook.wait(10);
  await expect(cook.field('Seconds')).toHaveValue('20');
  await cook.tap('Save · 5:20');
  await expect(cook.countdowns()).toHaveText(['5:20', '6:35', '9:35']);
  await cook.tap('Edit timer');
  await cook.tap('+15 s');
  await page.getByRole('checkbox', { name: /other eggs/ }).click();
  await cook.tap('Save');
  await expect(cook.countdowns()).toHaveText(['5:35', '6:35', '9:35']);
});

test('a timer that is closed on its own screen has its Undo on its card', async ({
  cook,
  openWith,
}) => {
  await openWith('/timers', pans(3));
  await cook.tap('Pan 1');
  await cook.tap('Close');
  await cook.wait(30);
  await cook.tap('Undo Pan 1');
  await expect(cook.countdowns()).toHaveText(['9:30', '9:31', '9:32']);
});

test('Try the alarm rings after ten seconds', async ({ cook, openWith }) => {
  await openWith('/settings');
  await cook.tap('Try the alarm');
  await expect(cook.countdowns()).toHaveText(['0:10']);
  await cook.wait(10);
  await cook.expectSounding(true);
});

test('a clock that is set back an hour and put right changes nothing', async ({ page, cook }) => {
  await page.goto('/timers');
  await cook.addTimer('Rice', '10');
  for (const error of [-3_600_000, 0]) {
    await page.evaluate((by) => {
      window.trueNow ??= Date.now;
      Date.now = () => window.trueNow() + by;
    }, error);
    await expect(cook.countdowns()).not.toHaveText(await cook.countdowns().textContent());
    await expect(cook.countdowns()).toHaveText(/^9:\d\d$/);
  }
});

test.describe('on a journey', () => {
  test.use({ timezoneId: '' });

  test('Ready at follows the time zone', async ({ page, context, cook, openWith }) => {
    const browser = await context.newCDPSession(page);
    await openWith('/timers/Rice', { Rice: 600 });
    for (const [timezoneId, time] of [
      ['Europe/Paris', '8:10'],
      ['Asia/Tokyo', '16:10'],
    ]) {
      await browser.send('Emulation.setTimezoneOverride', { timezoneId });
      await cook.wait(1);
      await expect(cook.text(`Ready at ${time}`)).toBeVisible();
    }
    await expect(cook.countdowns()).toHaveText(['9:58']);
  });
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('a long list still shows the banner, which stays when the last timer is closed', async ({
    cook,
    openWith,
  }) => {
    const banner = cook.text(/no alert will fire in the background/i);
    await openWith('/timers', { ...pans(7), Tea: 60 });
    expect(await isUncovered(banner)).toBe(true);
    for (let count = 0; count < 8; count++) await cook.tap('Close');
    await expect(cook.countdowns()).toHaveCount(0);
    await expect(banner).toBeVisible();
  });
});
