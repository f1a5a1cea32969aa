import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { cannedImageSource, type CannedReply } from '../../doubles/cannedImageSource';
import { settle } from '../../doubles/manualClock';
import { memoryStorage } from '../../doubles/memoryStorage';
import { launch } from './launch';

const HOUR = 3_600_000;
const EVERY_ATTEMPT = [0, 5_000, 35_000, 155_000, 275_000];

const catalogueOf = (...keys: string[]) => ({
  bundled: ['hero'],
  remote: Object.fromEntries(keys.map((key) => [key, 'abc'])),
});
const ONE = catalogueOf('flan');
const SIX = catalogueOf('flan-whisk', 'flan', 'flan-thumb', 'pie-bake', 'pie', 'pie-thumb');

function sourceThat(reply: CannedReply, ...files: string[]) {
  const source = cannedImageSource(new Set(files));
  source.replyTo = () => reply;
  return source;
}

async function start(...setup: Parameters<typeof launch<ReturnType<typeof cannedImageSource>>>) {
  const run = launch(...setup);
  await run.pictures.start();
  await settle();
  return run;
}

/** A run in which every download fails, with the time of each attempt. */
async function startFailing(storage = memoryStorage()) {
  const run = launch(ONE, cannedImageSource(), { storage });
  const times: number[] = [];
  run.imageSource.replyTo = () => {
    times.push(run.clock.steady());
    return 'error';
  };
  await run.pictures.start();
  return { ...run, times };
}

describe('the queue', () => {
  it('takes thumbnails, then dishes, then steps, and then rests', async () => {
    const { imageSource, status, clock } = await start(SIX, sourceThat('file'));
    expect(imageSource.requests).toEqual([
      'flan-thumb',
      'pie-thumb',
      'flan',
      'pie',
      'flan-whisk',
      'pie-bake',
    ]);
    expect(status()).toEqual({ ready: 6, total: 6, failed: 0, online: true });
    expect(clock.waitingCount()).toBe(0);
  });

  it('runs three at a time, and gives the next free slot to a picture on screen', async () => {
    const { imageSource, pictures } = await start(SIX, sourceThat('hold'));
    await pictures.start();
    expect(imageSource.requests).toHaveLength(3);
    const scrollAway = pictures.prioritise('flan-whisk');
    pictures.prioritise('pie-bake');
    scrollAway();
    imageSource.held[0]!.answer('file');
    await settle();
    expect(imageSource.requests.slice(3)).toEqual(['pie-bake']);
  });

  it('makes 5 attempts, with waits of 5 s, 30 s, 2 min and 2 min', async () => {
    const { clock, times, status, savedRecord } = await startFailing();
    await clock.advance(HOUR);
    expect(times).toEqual(EVERY_ATTEMPT);
    expect(status()).toMatchObject({ ready: 0, failed: 1 });
    expect(savedRecord('flan')).toEqual({
      key: 'flan',
      state: 'failed',
      localPath: null,
      attempts: 5,
      lastError: 'Error: Refused',
    });
    expect(clock.waitingCount()).toBe(0);
  });

  it('gives 5 new attempts on Retry, a reconnect or a new connection, at any moment', async () => {
    const renewal = fc.constantFrom('retry', 'reconnect', 'new connection');
    await fc.assert(
      fc.asyncProperty(renewal, fc.nat(400_000), async (how, moment) => {
        const { clock, times, pictures, network } = await startFailing();
        await clock.advance(moment);
        if (how === 'reconnect') network.report(false);
        if (how === 'retry') pictures.retry();
        else network.report(true);
        await clock.advance(HOUR);
        expect(times).toEqual([
          ...EVERY_ATTEMPT.filter((time) => time <= moment),
          ...EVERY_ATTEMPT.map((time) => moment + time),
        ]);
      }),
      { seed: 5 },
    );
  });

  it('asks for nothing and sets no timer while offline', async () => {
    const { imageSource, pictures, clock, network, status } = await start(SIX, sourceThat('file'), {
      online: false,
    });
    pictures.retry();
    expect(clock.waitingCount()).toBe(0);
    expect(imageSource.requests).toEqual([]);
    expect(status()).toEqual({ ready: 0, total: 6, failed: 0, online: false });
    network.report(true);
    await settle();
    expect(status()).toMatchObject({ ready: 6, online: true });
  });

  it('moves on after 30 s from downloads that never answer', async () => {
    const { imageSource, clock, status } = await start(SIX, sourceThat('hold'));
    imageSource.replyTo = () => 'file';
    await clock.advance(29_999);
    expect(status()).toMatchObject({ ready: 0, failed: 0 });
    await clock.advance(1);
    expect(status()).toMatchObject({ ready: 3, failed: 3 });
  });

  it('ends with every picture shown, whatever happened before', async () => {
    const keys = Object.keys(SIX.remote);
    const action = fc.constantFrom(
      'online',
      'offline',
      'retry',
      'wait',
      'file',
      'error',
      'watch',
      'leave',
      'vanish',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(action, fc.nat(60_000)), { maxLength: 60, size: 'max' }),
        async (steps) => {
          const { imageSource, pictures, clock, network, status } = await start(
            SIX,
            sourceThat('hold'),
          );
          const leaves: (() => void)[] = [];
          for (const [what, number] of steps) {
            const key = keys[number % keys.length]!;
            if (what === 'online' || what === 'offline') network.report(what === 'online');
            else if (what === 'retry') pictures.retry();
            else if (what === 'wait') await clock.advance(number);
            else if (what === 'watch') leaves.push(pictures.watch(key, () => {}));
            else if (what === 'leave') leaves.shift()?.();
            else if (what === 'vanish') {
              imageSource.files.delete(`${key}.abc.webp`);
              pictures.reportBroken(key);
            } else imageSource.held.splice(number % imageSource.held.length, 1)[0]?.answer(what);
            await settle();

            const running = imageSource.held
              .filter(({ signal }) => !signal.aborted)
              .map((held) => held.key);
            expect(running).toEqual([...new Set(running)]);
            expect(running.length).toBeLessThanOrEqual(status().online ? 3 : 0);
            if (!status().online) expect(clock.waitingCount()).toBe(0);
          }

          imageSource.replyTo = () => 'file';
          leaves.push(...keys.map((key) => pictures.watch(key, () => {})));
          await settle();
          network.report(true);
          await clock.advance(HOUR);
          expect(status()).toMatchObject({ ready: 6, failed: 0 });
          expect(keys.filter((key) => !pictures.sourceOf(key))).toEqual([]);
          expect(clock.waitingCount()).toBe(0);
          leaves.forEach((leave) => leave());
          expect(imageSource.unreleased.size).toBe(0);
        },
      ),
      { seed: 5, numRuns: 300 },
    );
  });
});

describe('the records', () => {
  it('are written in a batch, and not at all by a relaunch that changes nothing', async () => {
    const { imageSource, storage, savedRecord } = await start(SIX, sourceThat('file'));
    expect(savedRecord('pie')).toMatchObject({ state: 'ready', localPath: 'pie.abc.webp' });
    expect(savedRecord('hero')?.state).toBe('bundled');
    await start(SIX, imageSource, { storage });
    expect(storage.writes).toEqual(['pictures']);
    expect(imageSource.requests).toHaveLength(6);
  });

  it('carry the attempts spent over a relaunch', async () => {
    const first = await startFailing();
    await first.clock.advance(10_000);
    const second = await startFailing(first.storage);
    await second.clock.advance(HOUR);
    expect(second.times).toEqual([0, 120_000, 240_000]);
  });

  it('give a picture that ran out of attempts 5 new ones at the next launch', async () => {
    const first = await startFailing();
    await first.clock.advance(HOUR);
    const second = await startFailing(first.storage);
    await second.clock.advance(HOUR);
    expect(second.times).toEqual(EVERY_ATTEMPT);
  });

  it.each(['{"vers', 'null', '{"version":2,"assets":[]}', '{"version":1,"assets":[7]}'])(
    'are rebuilt from the files when they read %s',
    async (text) => {
      const storage = memoryStorage(new Map([['pictures', text]]));
      const { imageSource, savedRecord } = await start(ONE, sourceThat('error', 'flan.abc.webp'), {
        storage,
      });
      expect(imageSource.requests).toEqual([]);
      expect(savedRecord('flan')?.state).toBe('ready');
    },
  );

  it('do not hold up the pictures when storage is full', async () => {
    const storage = memoryStorage();
    storage.refuses = () => true;
    const { status, clock } = await start(SIX, sourceThat('file'), { storage });
    expect(status().ready).toBe(6);
    expect(clock.waitingCount()).toBe(0);
  });
});

describe('the files', () => {
  it('are fetched again at launch when they have vanished', async () => {
    const { imageSource, storage } = await start(SIX, sourceThat('file'));
    imageSource.files.delete('pie.abc.webp');
    await start(SIX, imageSource, { storage });
    expect(imageSource.requests.slice(6)).toEqual(['pie']);
  });

  it('are removed when redrawn, no longer used or left half done', async () => {
    const source = sourceThat('file', 'flan.old.webp', 'dropped.abc.webp', '1.part');
    await start(ONE, source);
    expect([...source.files]).toEqual(['flan.abc.webp']);
  });
});

describe('a picture in a component', () => {
  it('shows before the queue has started when it is on the device', async () => {
    const { pictures, imageSource } = launch(SIX, sourceThat('file', 'pie.abc.webp'));
    pictures.watch('pie', () => {});
    pictures.watch('flan', () => {});
    await settle();
    expect(pictures.sourceOf('pie')?.uri).toContain('pie.abc.webp');
    expect(pictures.sourceOf('flan')).toBeNull();
    expect(imageSource.requests).toEqual([]);
  });

  it('redraws once when it arrives, and redraws no other', async () => {
    const { pictures, imageSource } = await start(SIX, sourceThat('hold'));
    const [arriving, other] = [vi.fn(), vi.fn()];
    pictures.watch('flan-thumb', arriving);
    pictures.watch('pie-thumb', other);
    imageSource.held[0]!.answer('file');
    await settle();
    expect(arriving).toHaveBeenCalledOnce();
    expect(other).not.toHaveBeenCalled();
  });

  it('is released when the last component goes, even one that went before it opened', async () => {
    const { pictures, imageSource } = await start(SIX, sourceThat('file'));
    pictures.watch('flan', () => {})();
    const [first, second] = [pictures.watch('pie', () => {}), pictures.watch('pie', () => {})];
    await settle();
    first();
    expect([...imageSource.unreleased]).toEqual([pictures.sourceOf('pie')?.uri]);
    second();
    expect(imageSource.unreleased.size).toBe(0);
  });

  it('is fetched again when its file has vanished', async () => {
    const { pictures, imageSource } = await start(ONE, sourceThat('file'));
    imageSource.files.clear();
    pictures.watch('flan', () => {});
    await settle();
    expect(imageSource.requests).toEqual(['flan', 'flan']);
    expect(pictures.sourceOf('flan')).not.toBeNull();
  });

  it('is fetched again when it broke before the queue started', async () => {
    const { pictures, imageSource } = launch(ONE, sourceThat('file', 'flan.abc.webp'));
    pictures.watch('flan', () => {});
    await settle();
    pictures.reportBroken('flan');
    await pictures.start();
    await settle();
    expect(imageSource.requests).toEqual(['flan']);
    expect(pictures.sourceOf('flan')).not.toBeNull();
  });

  it('gets 5 attempts when it downloads but never draws', async () => {
    const { pictures, imageSource, clock, status } = await start(
      ONE,
      sourceThat('file', 'flan.abc.webp'),
    );
    pictures.watch('flan', () => queueMicrotask(() => pictures.reportBroken('flan')));
    await clock.advance(HOUR);
    expect(imageSource.requests).toHaveLength(5);
    expect(status()).toMatchObject({ ready: 0, failed: 1 });
  });
});
