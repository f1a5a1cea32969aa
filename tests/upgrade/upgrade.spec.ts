import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, mergeTests } from '@playwright/test';
import { LAST_RELEASE } from '../../scripts/build-last-release';
import { test as withHost } from '../e2e/support/appHost';
import { test as withCook } from '../e2e/support/cook';
import { expectAllDownloaded, expectDrawn, untilKeptOffline } from '../e2e/support/pictureChecks';
import { installRelease } from '../e2e/support/releases';

const test = mergeTests(withHost, withCook);

const NOTE = 'Thinner next time 🥞';
const UNSAVED_NOTE = 'Less cumin';
const START = Date.now();

const mainScript = (site) =>
  /src="([^"]+\/index-\w+\.js)"/.exec(readFileSync(join(site, 'index.html'), 'utf8'))[1];

function deploy(release, site) {
  rmSync(site, { recursive: true });
  cpSync(release, site, { recursive: true });
}

const photoBytes = (page) =>
  page
    .getByTestId('log-entry')
    .getByAltText('Your framed photo')
    .evaluate(async ({ src }) => {
      const sum = await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer());
      return [...new Uint8Array(sum)];
    });

test('a running 1.1.0 becomes this release and loses nothing', async ({ page, cook, host }) => {
  const open = (path) => page.goto(host.url + path);
  const setClock = (seconds) => page.clock.setFixedTime(START + seconds * 1000);
  const expectRunning = (release) =>
    expect(page.locator(`script[src="${mainScript(release)}"]`)).toBeAttached();
  const expectTimers = (times) =>
    expect.poll(async () => (await cook.countdowns().allTextContents()).sort()).toEqual(times);
  const currentStep = page.locator('[aria-current="step"]');
  let photo;

  await test.step('cook with 1.1.0', async () => {
    deploy(LAST_RELEASE, host.folder);
    await setClock(0);
    await open('/settings');
    await expectAllDownloaded(page);
    await untilKeptOffline(page);
    await expectRunning(LAST_RELEASE);

    await open('/recipes/crepes/log');
    await cook.field('Note').fill(NOTE);
    await cook.tap('Take photo');
    await cook.radio('Picnic').click();
    await cook.tap('Take photo');
    await cook.tap('Save to Photos');
    await expect(cook.button('Remove photo')).toBeVisible();
    await cook.tap('Save');
    photo = await photoBytes(page);

    await open('/recipes/french-toast');
    await cook.tap('More servings');
    await cook.tap('More servings');
    await page.getByRole('checkbox', { name: '4 eggs' }).click();
    await cook.radio('Compact').click();
    await page.getByTestId('step-5').scrollIntoViewIfNeeded();
    await expect(cook.text('+5 eggs')).toBeVisible();

    await open('/boil');
    for (const choice of ['Jammy', 'Large', 'Fridge']) await cook.radio(choice).click();
    await cook.tap('Start');
    await expect(cook.button('Pause')).toBeVisible();
    await open('/timers');
    await cook.addTimer('Rice', '20');
    await expectTimers(['20:00', '8:00']);
    await setClock(30);
    await cook.addTimer('Dough', '45');
    await expectTimers(['19:30', '45:00', '7:30']);
    await setClock(60);
    await cook.tap('Dough');
    await cook.tap('Pause');
    await expect(cook.button('Resume')).toBeVisible();

    await open('/recipes/shakshuka/log');
    await cook.field('Note').fill(UNSAVED_NOTE);
    for (const words of ['Take photo', 'Take photo', 'Save to Photos']) await cook.tap(words);
    await expect(cook.button('Remove photo')).toBeVisible();

    await open('/recipes/eggs-benedict');
    for (let taps = 0; taps < 4; taps++) await cook.tap('More servings');
    for (const words of ['Step 6 of', 'Another round']) await cook.tap(words);
    await currentStep.getByRole('button', { name: /^Start timer/ }).click();
    await expect(currentStep).toContainText('Round 2 of 2');
    await page.getByTestId('step-7').scrollIntoViewIfNeeded();
    await open('/progress');
    await expect(cook.text(/^20 eggs$/)).toBeVisible();
    await open('/timers');
  });

  await test.step('the release arrives under the open page', async () => {
    deploy(process.env.E2E_DIST, host.folder);
    expect(await installRelease(page)).toBe('activated');
    await setClock(120);
    await expectTimers(['18:00', '3:00', '44:30', '6:00']);
    await expectRunning(LAST_RELEASE);
  });

  await test.step('the next load runs it, offline, with everything there', async () => {
    await host.setOffline(true);
    await setClock(180);
    await page.reload();
    await expectRunning(process.env.E2E_DIST);
    await expectTimers(['17:00', '2:00', '44:30', '5:00']);
    await expect(page.getByRole('alert')).toHaveCount(0);

    await open('/progress');
    await expect(cook.text(/^20 eggs$/)).toBeVisible();
    await expect(cook.text('2 of 41 recipes read')).toBeVisible();
    await expect(cook.button('First crack, Read a recipe, unlocked')).toBeVisible();
    await expect(page.getByTestId('log-entry')).toContainText([NOTE]);
    expect(await photoBytes(page)).toEqual(photo);

    await open('/recipes/french-toast');
    await expect(page.getByRole('checkbox', { name: '4 eggs' })).toBeChecked();
    await expect(cook.radio('Compact')).toBeChecked();
    await open('/boil');
    await expect(cook.radio('Large')).toBeChecked();
    await open('/recipes/deviled-eggs');
    await expectDrawn(page, 'deviled-eggs');
  });

  await test.step('the dish is in its second round, whose alarm leads on', async () => {
    await open('/recipes/eggs-benedict');
    await expect(currentStep).toContainText(/Step 6 of.*Round 2 of 2/);
    await expect(currentStep.getByRole('timer')).toHaveText('2:00');
    await setClock(300);
    await cook.tap('Next:');
    await expect(currentStep).toContainText('Step 7 of');
  });

  await test.step('the egg that 1.1.0 started rings on time and earns its eggs', async () => {
    await open('/');
    await cook.openTab('Timers');
    await setClock(479);
    await expectTimers(['0:01', '12:01', '44:30']);
    await cook.expectSounding(false);
    await setClock(480);
    await cook.expectSounding(true);
    await cook.tap('Stop');
    await cook.expectSounding(false);
    await open('/progress');
    await expect(cook.text(/^22 eggs$/)).toBeVisible();
    expect(await photoBytes(page)).toEqual(photo);
  });

  await test.step('the unsaved entry waits, and is saved with its photo', async () => {
    for (const words of ['Not saved yet: Shakshuka', 'Save']) await cook.tap(words);
    const entry = page.getByTestId('log-entry').filter({ hasText: UNSAVED_NOTE });
    await expect(entry.getByAltText('Your framed photo')).toHaveJSProperty('naturalWidth', 1080);
  });
});
