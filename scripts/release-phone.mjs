// Builds a release for a phone on this computer. Usage: node scripts/release-phone.mjs ios|android
import { execFileSync } from 'node:child_process';

const RELEASE_FLAGS = { ios: ['--configuration', 'Release'], android: ['--variant', 'release'] };

const [platform = '', ...flags] = process.argv.slice(2);

// A release has no dev server to fall back on, and both systems block plain HTTP.
if (!/^https:\/\/\S+$/i.test(process.env.EXPO_PUBLIC_ASSET_URL?.trim() ?? '')) {
  console.error('Set EXPO_PUBLIC_ASSET_URL to the https address that serves the pictures folder.');
  process.exit(1);
}

const command = ['scripts/expo.mjs', `run:${platform}`, ...RELEASE_FLAGS[platform], ...flags];
execFileSync(process.execPath, command, { stdio: 'inherit' });
