// Reads what this command writes:
// node scripts/expo.mjs export --platform ios --platform android --output-dir .cache/phone
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const EXPORT = '.cache/phone';

function bundleHolds(platform: 'ios' | 'android', text: string): boolean {
  const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT, 'metadata.json'), 'utf8'));
  const bytecode = readFileSync(join(EXPORT, fileMetadata[platform].bundle));
  // Hermes stores a string as UTF-16 if it has any character beyond ASCII.
  return bytecode.includes(text, 0, 'latin1') || bytecode.includes(text, 0, 'utf16le');
}

test.each([
  ['the alarm', 'timer_alert.wav', ['ios', 'android']],
  ['the Live Activity', 'EggTimerActivity', ['ios']],
  ["the Live Activity's layout, as source text,", 'environment.isStale', ['ios']],
  ['expo-widgets', 'onExpoWidgetsTokenReceived', ['ios']],
  ["Android's alarm", 'createTriggerNotification', ['android']],
  ['notify-kit', 'app.notifee.notification-event', ['android']],
])('%s is in the bundles that need it, and no other', (_, text, platforms) => {
  const holders = (['ios', 'android'] as const).filter((platform) => bundleHolds(platform, text));
  expect(holders).toEqual(platforms);
});
