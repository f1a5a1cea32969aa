import type { RemotePicture } from '@/domain/pictures/catalogue';
import {
  failedAsset,
  isMissing,
  pendingAsset,
  readyAsset,
  retryWait,
  type ImageAsset,
} from '@/domain/pictures/imageAsset';
import type { Clock } from '@/services/clock/types';
import type { ImageSource } from '@/services/images/types';

const DOWNLOADS_AT_ONCE = 3;
const STALL_MILLISECONDS = 30_000;

interface QueueSetup {
  imageSource: ImageSource;
  clock: Clock;
  order: readonly RemotePicture[];
  assets: readonly ImageAsset[];
  isOnScreen(key: string): boolean;
  onReady(key: string): void;
  onChange(): void;
}

export type DownloadQueue = ReturnType<typeof createDownloadQueue>;

/** Starts paused. */
export function createDownloadQueue(setup: QueueSetup) {
  const { imageSource, clock, order, isOnScreen, onReady, onChange } = setup;
  const assets = new Map(setup.assets.map((asset) => [asset.key, asset]));
  // Both hold, by key, the function that cancels.
  const downloads = new Map<string, () => void>();
  const waits = new Map<string, () => void>();
  const lostBefore = new Set<string>();
  let paused = true;

  const assetOf = (key: string) => assets.get(key) ?? pendingAsset(key);
  const setState = (key: string, state: ImageAsset['state']) =>
    assets.set(key, { ...assetOf(key), state });

  function cancel(work: Map<string, () => void>, key: string) {
    work.get(key)?.();
    work.delete(key);
  }

  function nextPicture() {
    const pending = order.filter(({ key }) => assetOf(key).state === 'pending');
    return pending.find(({ key }) => isOnScreen(key)) ?? pending[0];
  }

  function advance() {
    while (!paused && downloads.size < DOWNLOADS_AT_ONCE) {
      const picture = nextPicture();
      if (!picture) break;
      download(picture);
    }
    onChange();
  }

  function download(picture: RemotePicture) {
    const { key } = picture;
    const controller = new AbortController();

    // The slot is freed here, so a source that never answers cannot hold up the queue.
    function finish(record: () => void) {
      if (controller.signal.aborted) return;
      cancel(downloads, key);
      record();
      advance();
    }

    const cancelDeadline = clock.after(STALL_MILLISECONDS, () =>
      finish(() => fail(key, 'The download took too long')),
    );
    downloads.set(key, () => {
      cancelDeadline();
      controller.abort();
    });
    setState(key, 'downloading');
    imageSource.fetch(picture, controller.signal).then(
      (localPath) => finish(() => succeed(key, localPath)),
      (error: unknown) => finish(() => fail(key, String(error))),
    );
  }

  function succeed(key: string, localPath: string) {
    assets.set(key, readyAsset(assetOf(key), localPath));
    onReady(key);
  }

  function fail(key: string, reason: string) {
    const asset = failedAsset(assetOf(key), reason);
    assets.set(key, asset);
    const wait = retryWait(asset.attempts);
    if (!wait || paused) return;
    const cancelWait = clock.after(wait, () => {
      waits.delete(key);
      setState(key, 'pending');
      advance();
    });
    waits.set(key, cancelWait);
  }

  return {
    assets: () => [...assets.values()],
    isBusy: () => downloads.size + waits.size > 0,
    resume() {
      paused = false;
      advance();
    },
    /** Downloads that this interrupts spend no attempt. */
    pause() {
      paused = true;
      for (const work of [downloads, waits]) {
        for (const key of [...work.keys()]) {
          cancel(work, key);
          setState(key, 'pending');
        }
      }
      advance();
    },
    renewAttempts() {
      for (const { key, state } of [...assets.values()].filter(isMissing)) {
        cancel(waits, key);
        assets.set(key, pendingAsset(key));
        if (state === 'downloading') setState(key, state);
      }
      advance();
    },
    /** Losing a picture again costs attempts, or one that never draws would download for ever. */
    reportLost(key: string) {
      if (assetOf(key).state !== 'ready') return;
      if (lostBefore.has(key)) fail(key, 'The file could not be shown');
      else assets.set(key, pendingAsset(key));
      lostBefore.add(key);
      advance();
    },
  };
}
