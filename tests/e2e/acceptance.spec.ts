// Check 8 is in pictures.spec.ts. What only a phone can do in checks 5 and 10 is in tests/unit.
import sharp from 'sharp';
import { answerFromFolder, serveOnLoopback } from '../../scripts/static-server';
import { expect, test } from './support/cook';
import { untilKeptOffline } from './support/pictureChecks';

test('acceptance 1: Scale a recipe', async ({ page, context, cook }) => {
  await page.goto('/recipes');
  await untilKeptOffline(page);
  await context.setOffline(true);
  await cook.tap('French toast');
  await expect(page.getByRole('checkbox', { name: '2 eggs' })).toBeVisible();
  await cook.tap('More servings');
  await cook.tap('More servings');
  await expect(cook.text('4 servings')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '4 eggs' })).toBeVisible();
  await expect(page.getByTestId('step-1')).toContainText('Crack 4 eggs');
});

test('acceptance 2: Boil-time calculation', async ({ page, cook }) => {
  await cook.holdClock();
  await page.goto('/boil');
  for (const choice of ['Jammy', 'Large', 'Fridge']) await cook.radio(choice).click();
  await expect(cook.text('6:30 + 0:30 large + 1:00 fridge')).toBeVisible();
  await cook.tap('Start');
  await expect(cook.countdowns()).toHaveText(['8:00']);
});

test('acceptance 3: Independent timers', async ({ page, cook }) => {
  await cook.holdClock();
  await page.goto('/timers');
  await cook.addTimer('First', '1');
  await cook.addTimer('Second', '5');
  await cook.tap('Close First');
  await cook.hideTab();
  await cook.wait(200);
  await expect(cook.countdowns()).toHaveText(['1:40']);
  expect(await cook.alarmsSoFar()).toEqual({ played: false, notified: [] });
});

test('acceptance 4: Restart a timer', async ({ page, cook }) => {
  await cook.holdClock();
  await page.goto('/timers');
  await cook.addTimer('Rice', '10');
  await cook.wait(360);
  await expect(cook.countdowns()).toHaveText(['4:00']);
  await cook.tap('Restart');
  await expect(cook.countdowns()).toHaveText(['10:00']);
  await cook.wait(1);
  await expect(cook.countdowns()).toHaveText(['9:59']);
});

test('acceptance 5: Background alert', async ({ page, cook }) => {
  await cook.holdClock();
  await page.goto('/timers');
  await cook.addTimer('Tea', '1');
  await cook.hideTab();
  await cook.wait(59);
  await expect(page).toHaveTitle('0:01 · Tea');
  expect(await cook.alarmsSoFar()).toEqual({ played: false, notified: [] });
  await cook.wait(1);
  await expect.poll(cook.alarmsSoFar).toEqual({ played: true, notified: ['Tea'] });
});

test('acceptance 6: Finish a dish', async ({ page, cook }) => {
  await cook.holdClock();
  await page.goto('/recipes/french-toast');
  await cook.tap('Start timer');
  await cook.tap('Start timer');
  await cook.tap('I made this');
  await expect(cook.text('Saving closes these timers: Soak the bread, First side')).toBeVisible();
  await cook.tap('Save');
  await cook.openTab('Timers');
  await expect(cook.text('No timers running')).toBeVisible();
  await cook.hideTab();
  await cook.wait(600);
  expect(await cook.alarmsSoFar()).toEqual({ played: false, notified: [] });
});

test('acceptance 7: View mode', async ({ page, cook }) => {
  const step = page.getByTestId('step-2');
  await page.goto('/recipes/french-toast');
  await expect(step).toContainText('Lay 4 slices of bread');
  await cook.radio('Compact').click();
  await expect(step).toContainText('Soak 4 slices of bread');
  await page.reload();
  await expect(cook.radio('Compact')).toBeChecked();
  await expect(step).toContainText('Soak 4 slices of bread');
});

test('acceptance 9: Progress and badge', async ({ page, cook }) => {
  await page.goto('/progress');
  await expect(cook.button('First crack, Read a recipe, locked')).toBeVisible();
  await page.goto('/recipes/french-toast');
  await page.getByTestId('step-2').scrollIntoViewIfNeeded();
  await expect(cook.text('5 eggs earned')).toBeHidden();
  await page.getByTestId('step-5').scrollIntoViewIfNeeded();
  await expect(cook.text('5 eggs earned. New badge: First crack')).toBeVisible();
  await page.goto('/progress');
  await expect(cook.text(/^5 eggs$/)).toBeVisible();
  await expect(cook.text('1 of 41 recipes read')).toBeVisible();
  await expect(cook.button('First crack, Read a recipe, unlocked')).toBeVisible();
});

test('acceptance 10: Framed photo', async ({ page, cook, baseURL }) => {
  const sent = [];
  page.on('request', (request) => {
    const isLocal = /^(data|blob):/.test(request.url()) || request.url().startsWith(baseURL);
    if (!isLocal || request.method() !== 'GET') sent.push(request.url());
  });
  await page.goto('/recipes/french-toast/log');
  await cook.tap('Take photo');
  await cook.radio('Picnic').click();
  await cook.tap('Take photo');
  await cook.tap('Retake');
  await cook.tap('Take photo');
  const download = page.waitForEvent('download');
  await cook.tap('Save to Photos');

  const picture = sharp(await (await download).path());
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1080 });
  const redOverGreen = async (region) => {
    const [red, green] = (await sharp(await picture.clone().extract(region).toBuffer()).stats())
      .channels;
    return red.mean - green.mean;
  };
  // The fake camera shows green, and the frame is a red cloth.
  expect(await redOverGreen({ left: 300, top: 300, width: 480, height: 480 })).toBeLessThan(-50);
  expect(await redOverGreen({ left: 0, top: 0, width: 1080, height: 40 })).toBeGreaterThan(10);

  await expect(cook.button('Remove photo')).toBeVisible();
  await cook.tap('Save');
  await expect(page).toHaveURL('/progress');
  await page.reload();
  await expect(page.getByTestId('log-entry').getByAltText('Your framed photo')).toHaveJSProperty(
    'naturalWidth',
    1080,
  );
  expect(await page.evaluate(() => JSON.stringify(localStorage).includes('base64'))).toBe(false);
  expect(sent).toEqual([]);
});

test('acceptance 11: Statistics opt-in', async ({ page, cook }) => {
  const received = [];
  const answer = answerFromFolder(process.env.E2E_DIST);
  const host = await serveOnLoopback(async (request, reply) => {
    if (request.method === 'GET') return answer(request, reply);
    received.push(JSON.parse(Buffer.concat(await request.toArray()).toString()));
    reply.end();
  });
  async function logDish(id) {
    await page.goto(`${host.url}/recipes/${id}/log`);
    await cook.field('Note').fill('Private words');
    await cook.tap('Save');
    await expect(cook.text('10 eggs earned')).toBeVisible();
    await cook.tap('Settings');
  }
  const toggle = page.getByRole('switch', { name: /^Help improve/ });

  await logDish('fried-eggs');
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await logDish('shakshuka');
  await expect(toggle).toContainText('Last sent on');
  await toggle.click();
  await logDish('crepes');

  expect(received).toEqual([
    {
      statsId: expect.stringMatching(/^[\da-f-]{36}$/),
      activity: { type: 'dishLogged', recipeId: 'shakshuka' },
      progress: { eggs: 20, level: 1, recipesRead: 0, badges: 1 },
    },
  ]);
  await host.close();
});
