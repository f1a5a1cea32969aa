import { setTimeout as pause } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import puppeteer from 'puppeteer-core';
import sharp from 'sharp';
import { launchOptions } from '../../scripts/firefox.mjs';
import { answerFromFolder, serveOnLoopback } from '../../scripts/static-server';

const HOST = process.env.E2E_URL;

const test = base.extend({
  async tab({ viewport }, provide) {
    const firefox = await puppeteer.launch(launchOptions());
    const tab = await firefox.newPage();
    const errors = [];
    tab.on('pageerror', ({ message }) => errors.push(message));
    await tab.setViewport(viewport);
    await provide(tab);
    await firefox.close();
    expect(errors).toEqual([]);
  },
});

/** The element in view that has this role, and a name that begins with these words. */
const find = (tab, role, words = '') =>
  tab.waitForFunction(
    (selector, start) =>
      [...document.querySelectorAll(selector)].find(
        (each) =>
          each.checkVisibility({ visibilityProperty: true }) &&
          !each.closest('[aria-hidden="true"], [inert]') &&
          // An icon is a character of its font.
          (each.ariaLabel ?? each.textContent)
            .replace(/\p{Co}/gu, '')
            .replace(/\s/g, ' ')
            .startsWith(start),
      ),
    { polling: 100 },
    `[role="${role}"]`,
    words,
  );

const tap = async (tab, role, words) => (await find(tab, role, words)).click();
const textOf = async (found) => (await found).evaluate(({ textContent }) => textContent);

test('an egg boils through a reload to its alarm, and Stop ends it', async ({ tab }) => {
  await tab.evaluateOnNewDocument(() => {
    const { play } = HTMLMediaElement.prototype;
    const players = new Set();
    HTMLMediaElement.prototype.play = function () {
      players.add(this);
      return play.call(this);
    };
    window.isSounding = () => [...players].some(({ paused, muted }) => !paused && !muted);
  });
  await tab.goto(`${HOST}/boil`);
  await tap(tab, 'radio', 'Jammy');
  await tap(tab, 'button', 'Start');
  await find(tab, 'button', 'Pause');
  await tab.reload();
  await find(tab, 'button', 'Pause');
  expect(await textOf(find(tab, 'timer'))).toMatch(/^[67]:\d\d$/);
  // A browser lets a page sound only once it has been touched.
  await tap(tab, 'timer');
  expect(await tab.evaluate('isSounding()')).toBe(false);

  await tab.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 450_000;
  });
  await expect.poll(() => tab.evaluate('isSounding()')).toBe(true);
  await tap(tab, 'button', 'Stop');
  await expect.poll(() => tab.evaluate('isSounding()')).toBe(false);
});

test('a recipe scales in its list and its steps, and stays so after a reload', async ({ tab }) => {
  async function expectFourEggs() {
    await find(tab, 'checkbox', '4 eggs');
    expect(await textOf(tab.waitForSelector('[data-testid="step-1"]'))).toMatch(/4\seggs/);
  }
  await tab.goto(`${HOST}/recipes/french-toast`);
  await find(tab, 'checkbox', '2 eggs');
  await tap(tab, 'button', 'More servings');
  await tap(tab, 'button', 'More servings');
  await expectFourEggs();
  await tab.reload();
  await expectFourEggs();
});

test('a dish keeps its step at the top through a reload, and under another screen', async ({
  tab,
}) => {
  const expectLastStep = () =>
    expect
      .poll(() =>
        tab.evaluate(
          () =>
            document
              .querySelector('[aria-current="step"][data-testid="step-6"]')
              ?.getBoundingClientRect().top,
        ),
      )
      .toBeCloseTo(68, -1);
  await tab.goto(`${HOST}/recipes/shakshuka`);
  await tap(tab, 'button', 'Step 6 of');
  await expectLastStep();
  await tap(tab, 'button', 'I made this');
  await find(tab, 'button', 'Save');
  await tab.goBack();
  await expectLastStep();
  await tab.reload();
  await expectLastStep();
});

test('every tab keeps its header when the fonts come 600 ms late', async ({ tab }) => {
  const answer = answerFromFolder(process.env.E2E_DIST);
  let lateFonts = 0;
  const host = await serveOnLoopback(async (request, reply) => {
    if (request.headers['sec-fetch-dest'] === 'font') {
      await pause(600);
      lateFonts++;
    }
    answer(request, reply);
  });
  await tab.goto(host.url);
  await find(tab, 'tab', 'Home');
  await tab.evaluate(async () => void (await document.fonts.ready));
  expect(lateFonts).toBeGreaterThan(0);

  for (const name of ['Recipes', 'Timers', 'Progress', 'Home']) {
    await tap(tab, 'tab', name);
    const heading = await find(tab, 'heading', name);
    // By its pixels, since a header can be in the page and still not be painted.
    await expect(async () => {
      const clip = await heading.boundingBox();
      expect(clip.y).toBeLessThan(60);
      const [red] = (await sharp(await tab.screenshot({ clip })).stats()).channels;
      expect(red.max - red.min, name).toBeGreaterThan(100);
    }).toPass({ timeout: 10_000 });
  }
  await host.close();
});
