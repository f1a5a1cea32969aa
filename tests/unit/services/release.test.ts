import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, expect, test } from 'vitest';

const SETTINGS = {
  EXPO_PUBLIC_ASSET_URL: 'https://pictures.example',
  ANDROID_KEYSTORE: 'upload.jks',
  ANDROID_KEYSTORE_PASSWORD: 'one',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'two',
};

// A project whose Expo only prints what it is asked to do.
const cwd = realpathSync(mkdtempSync(join(tmpdir(), 'egg-release-')));
mkdirSync(join(cwd, 'scripts'));
writeFileSync(
  join(cwd, 'scripts/expo.mjs'),
  'console.log(...process.argv.slice(2), process.env.ANDROID_KEYSTORE)',
);
afterAll(() => rmSync(cwd, { recursive: true }));

const release = (changes = {}) =>
  spawnSync(process.execPath, [resolve('scripts/release-phone.mjs'), 'android'], {
    cwd,
    env: { ...process.env, ...SETTINGS, ...changes },
    encoding: 'utf8',
  });

test.each([
  ...[' ', 'http://pictures.example', 'pictures.example'].map((url) => [
    'EXPO_PUBLIC_ASSET_URL',
    url,
  ]),
  ...Object.keys(SETTINGS).map((name) => [name, '']),
])('a phone release refuses %s=%j', (name, value) => {
  const { status, stdout, stderr } = release({ [name]: value });
  expect([status, stdout, stderr]).toEqual([1, '', expect.stringContaining(`Set ${name} to`)]);
});

test("a release brings the project up to date, and then builds it with the key's full path", () => {
  const key = join(cwd, 'upload.jks');
  expect(release().stdout.trim().split('\n')).toEqual([
    `prebuild --no-clean --platform android ${key}`,
    `run:android --variant release ${key}`,
  ]);
});
