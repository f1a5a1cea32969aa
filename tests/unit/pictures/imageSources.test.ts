import { resolveObjectURL } from 'node:buffer';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type * as Crypto from 'expo-crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { imageSource as phoneSource } from '@/services/images/imageSource';
import { imageSource as browserSource } from '@/services/images/imageSource.web';
import { MAX_PICTURE_BYTES } from '@/services/images/verifyPicture';
import { faultyReplies, type Fault } from '../../doubles/faultyReplies';
import { launch } from './launch';
import { memoryCaches } from './memoryCaches';
import { phoneDisk } from '../../doubles/phoneFileSystem';
import { pictureServer } from './pictureServer';

const bundledPicture = vi.hoisted(() => ({ uri: '' }));

vi.mock('react-native', () => ({ Image: { resolveAssetSource: () => bundledPicture } }));
vi.mock('@/content/pictures/bundled', () => ({ bundledPictures: { hero: 1 } }));
vi.mock('expo-file-system', () => import('../../doubles/phoneFileSystem'));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  ...({
    digest: (algorithm, data) => crypto.subtle.digest(algorithm, data),
    randomUUID: () => crypto.randomUUID(),
  } satisfies Partial<typeof Crypto>),
}));

let server: Awaited<ReturnType<typeof pictureServer>>;
let browserCaches: ReturnType<typeof memoryCaches>;

beforeEach(async () => {
  server = await pictureServer('quiche');
  bundledPicture.uri = `${new URL(server.url).origin}/assets/?unstable_path=.%2Fhero.webp&hash=1`;
  Object.assign(phoneDisk, { documents: mkdtempSync(join(tmpdir(), 'documents-')), isFull: false });
  browserCaches = memoryCaches(server.url);
  vi.stubGlobal('caches', browserCaches);
  vi.stubGlobal('location', new URL(server.url));
  vi.stubEnv('EXPO_PUBLIC_ASSET_URL', undefined);
});

afterEach(async () => {
  await server.close();
  rmSync(phoneDisk.documents, { recursive: true });
});

const until = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000, interval: 5 });
const neverAborted = new AbortController().signal;
const promptFaults = (Object.keys(faultyReplies) as Fault[]).filter((name) => name !== 'a stall');

describe.each([
  {
    platform: 'a phone',
    source: phoneSource,
    disk: () => phoneDisk,
    read: async (uri: string) => readFileSync(new URL(uri)),
  },
  {
    platform: 'a browser',
    source: browserSource,
    disk: () => browserCaches.quota,
    read: async (uri: string) => Buffer.from(await (await fetch(uri)).arrayBuffer()),
  },
])('downloading on $platform', ({ source, disk, read }) => {
  type Run = ReturnType<typeof launch>;

  async function start(storage?: Run['storage']) {
    const run = launch({ bundled: [], remote: { quiche: server.picture.hash } }, source, {
      storage,
    });
    await run.pictures.start();
    return run;
  }

  async function expectOnlyTheWholePicture(run: Run) {
    await until(() => expect(run.status()).toMatchObject({ ready: 1, failed: 0 }));
    await until(async () => expect(await source.list()).toEqual([server.fileName]));
    const opened = await source.open(server.fileName);
    expect((await read(opened!.uri)).equals(server.bytes)).toBe(true);
    expect(run.clock.waitingCount()).toBe(0);
  }

  async function expectNothingKept(run: Run) {
    await until(() => expect(run.status()).toMatchObject({ ready: 0, failed: 1 }));
    await until(async () => expect(await source.list()).toEqual([]));
  }

  it('downloads once, and asks for nothing after a relaunch', async () => {
    const first = await start();
    await expectOnlyTheWholePicture(first);
    await expectOnlyTheWholePicture(await start(first.storage));
    expect(server.requests).toEqual([`/pictures/${server.fileName}`]);
  });

  it.each(promptFaults)('keeps nothing of %s, and recovers', async (fault) => {
    server.fault = fault;
    const run = await start();
    await expectNothingKept(run);
    server.fault = null;
    await run.clock.advance(5_000);
    await expectOnlyTheWholePicture(run);
    expect(server.requests).toHaveLength(2);
  });

  it.each([
    ['100 MB', 'over 1 MB'],
    ['100 MB of no stated length', 'over 1 MB'],
    ['a 404 of 100 MB', '404'],
  ] as const)('hangs up on %s, and says why', async (fault, reason) => {
    server.fault = fault;
    await expect(source.fetch(server.picture, neverAborted)).rejects.toThrow(reason);
    await until(() => expect(server.cutShort).toBe(1));
  });

  it('refuses by its size a large reply that came too fast to hang up on', async () => {
    server.fault = '2 MB at once';
    await expect(source.fetch(server.picture, neverAborted)).rejects.toThrow('over 1 MB');
  });

  it('hangs up on a stall, and recovers', async () => {
    server.fault = 'a stall';
    const run = await start();
    await until(() => expect(server.unfinished).toBe(1));
    await run.clock.advance(30_000);
    await expectNothingKept(run);
    await until(() => expect(server.unfinished).toBe(0));
    server.fault = null;
    await run.clock.advance(5_000);
    await expectOnlyTheWholePicture(run);
  });

  it('keeps nothing on a full disk, and recovers once there is room', async () => {
    disk().isFull = true;
    const run = await start();
    await expectNothingKept(run);
    disk().isFull = false;
    run.pictures.retry();
    await expectOnlyTheWholePicture(run);
  });

  it('starts again after being killed in mid-download', async () => {
    server.fault = 'a stall';
    const killed = await start();
    await until(() => expect(server.unfinished).toBe(1));
    // Only the phone writes before it has the whole reply.
    const leftovers = source === phoneSource ? 1 : 0;
    await until(async () => expect(await source.list()).toHaveLength(leftovers));
    await killed.clock.advance(2_000);
    expect(killed.savedRecord('quiche')?.state).toBe('downloading');
    server.fault = null;
    await expectOnlyTheWholePicture(await start(killed.storage));
  });

  it('spends no attempt on a flapping connection', async () => {
    server.fault = 'a stall';
    const run = await start();
    for (let flap = 1; flap <= 8; flap++) {
      await until(() => expect(server.requests).toHaveLength(flap));
      run.network.report(false);
      expect(run.savedRecord('quiche')).toMatchObject({ state: 'pending', attempts: 0 });
      if (flap === 8) server.fault = null;
      run.network.report(true);
    }
    await expectOnlyTheWholePicture(run);
  });

  it('downloads over a file that would not draw', async () => {
    const run = await start();
    run.pictures.watch('quiche', () => {});
    await until(() => expect(run.pictures.sourceOf('quiche')).not.toBeNull());
    run.pictures.reportBroken('quiche');
    await expectOnlyTheWholePicture(run);
    expect(server.requests).toHaveLength(2);
  });

  it('finds nothing to open once a file is removed', async () => {
    await source.remove(await source.fetch(server.picture, neverAborted));
    expect(await source.open(server.fileName)).toBeNull();
  });

  it.each(['/eggs', '/eggs/', '/eggs// \n'])(
    'reads an asset address that ends in %j',
    async (end) => {
      vi.stubEnv('EXPO_PUBLIC_ASSET_URL', ` ${server.url}${end}`);
      await source.fetch(server.picture, neverAborted);
      expect(server.requests).toEqual([`/eggs/pictures/${server.fileName}`]);
    },
  );
});

it.each(['file:///Egg.app/assets/hero.webp', 'assets_pictures_hero'])(
  'names the missing setting in a phone release, whose pictures are at %s',
  async (uri) => {
    bundledPicture.uri = uri;
    await expect(phoneSource.fetch(server.picture, neverAborted)).rejects.toThrow(
      'EXPO_PUBLIC_ASSET_URL',
    );
  },
);

it('has no picture that its own limit would refuse', () => {
  const sizes = readdirSync('public/pictures').map(
    (name) => statSync(`public/pictures/${name}`).size,
  );
  expect(Math.max(...sizes)).toBeLessThan(MAX_PICTURE_BYTES);
});

it('frees the memory of a released picture in a browser', async () => {
  const opened = await browserSource.open(await browserSource.fetch(server.picture, neverAborted));
  expect(resolveObjectURL(opened!.uri)?.type).toBe('image/webp');
  vi.useFakeTimers();
  opened!.release();
  // An image may still be loading from it.
  expect(resolveObjectURL(opened!.uri)).toBeDefined();
  vi.runAllTimers().useRealTimers();
  expect(resolveObjectURL(opened!.uri)).toBeUndefined();
});
