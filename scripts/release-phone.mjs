// Builds a release for a phone on this computer. Usage: node scripts/release-phone.mjs ios|android
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const RELEASE_FLAGS = { ios: ['--configuration', 'Release'], android: ['--variant', 'release'] };
const ANDROID_KEY = [
  'ANDROID_KEYSTORE',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

const [platform = '', ...flags] = process.argv.slice(2);

function refuse(reason) {
  console.error(reason);
  process.exit(1);
}

// A release has no dev server to fall back on, and both systems block plain HTTP.
if (!/^https:\/\/\S+$/i.test(process.env.EXPO_PUBLIC_ASSET_URL?.trim() ?? '')) {
  refuse('Set EXPO_PUBLIC_ASSET_URL to the https address that serves the pictures folder.');
}

if (platform === 'android') {
  const missing = ANDROID_KEY.filter((name) => !process.env[name]);
  if (missing.length > 0) refuse(`Set ${missing.join(', ')} to sign the release with your key.`);
  // Gradle would look for it in android/app.
  process.env.ANDROID_KEYSTORE = resolve(process.env.ANDROID_KEYSTORE);
}

const expo = (...command) =>
  execFileSync(process.execPath, ['scripts/expo.mjs', ...command], { stdio: 'inherit' });

// Or a project that exists already would keep the last release's numbers.
expo('prebuild', '--no-clean', '--platform', platform);
expo(`run:${platform}`, ...RELEASE_FLAGS[platform], ...flags);
