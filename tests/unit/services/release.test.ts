import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

test.each(['', ' ', 'http://pictures.example', 'pictures.example'])(
  'a phone release refuses the asset address %j',
  (address) => {
    const env = { ...process.env, EXPO_PUBLIC_ASSET_URL: address };
    // With --help, a broken guard would only print Expo's usage.
    const { status, stderr } = spawnSync(
      process.execPath,
      ['scripts/release-phone.mjs', 'android', '--help'],
      { env },
    );
    expect([status, String(stderr)]).toEqual([1, expect.stringContaining('EXPO_PUBLIC_ASSET_URL')]);
  },
);
