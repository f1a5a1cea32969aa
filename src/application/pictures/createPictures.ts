import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { downloadOrder, type PictureCatalogue } from '@/domain/pictures/catalogue';
import { countAssets, hasGivenUp } from '@/domain/pictures/imageAsset';
import { restoreAssets } from '@/domain/pictures/restoreAssets';
import type { Clock } from '@/services/clock/types';
import type { ImageSource } from '@/services/images/types';
import type { Network } from '@/services/network/types';
import type { KeyValueStorage } from '@/services/storage/types';
import { createAssetRecords } from './assetRecords';
import { createDownloadQueue, type DownloadQueue } from './downloadQueue';
import { createShownPictures } from './shownPictures';

export interface PictureServices {
  imageSource: ImageSource;
  network: Network;
  clock: Clock;
  storage: KeyValueStorage;
}

/** Counts downloadable pictures only. */
export interface PictureStatus {
  ready: number;
  total: number;
  failed: number;
  online: boolean;
}

export function createPictures(services: PictureServices, catalogue: PictureCatalogue) {
  const { imageSource, network, clock } = services;
  const total = Object.keys(catalogue.remote).length;
  const status = createStore<PictureStatus>(() => ({ ready: 0, total, failed: 0, online: true }));
  const givenUp = createStore(() => new Set<string>());
  const onScreenCounts = new Map<string, number>();
  const lostBeforeStart = new Set<string>();
  let queue: DownloadQueue | undefined;
  let starting: Promise<void> | undefined;

  const shown = createShownPictures(imageSource, catalogue.remote, (key) =>
    queue ? queue.reportLost(key) : lostBeforeStart.add(key),
  );

  const onScreenCount = (key: string) => onScreenCounts.get(key) ?? 0;

  function publish(change: Partial<PictureStatus>) {
    status.setState((now) => (shallow(now, { ...now, ...change }) ? now : change));
  }

  async function openQueue() {
    const records = createAssetRecords(services, () => opened.assets());
    const [saved, files] = await Promise.all([records.read(), imageSource.list().catch(() => [])]);
    const { assets, unusedFiles } = restoreAssets(catalogue, saved, files);
    // A file that cannot be deleted now is tried again at the next launch.
    await Promise.allSettled(unusedFiles.map((file) => imageSource.remove(file)));

    const opened: DownloadQueue = createDownloadQueue({
      imageSource,
      clock,
      assets,
      order: downloadOrder(catalogue),
      isOnScreen: (key) => onScreenCount(key) > 0,
      onReady: shown.open,
      onChange() {
        publish(countAssets(opened.assets()));
        const spent = opened.assets().filter(hasGivenUp);
        givenUp.setState(new Set(spent.map(({ key }) => key)), true);
        if (opened.isBusy()) records.saveSoon();
        else records.saveNow();
      },
    });
    return opened;
  }

  function followNetwork(opened: DownloadQueue) {
    let isFirstReport = true;
    network.watch((online) => {
      publish({ online });
      if (online && !isFirstReport) opened.renewAttempts();
      if (online) opened.resume();
      else opened.pause();
      isFirstReport = false;
    });
  }

  async function start() {
    queue = await openQueue();
    lostBeforeStart.forEach(queue.reportLost);
    followNetwork(queue);
  }

  return {
    status,
    givenUp,
    start: () => (starting ??= start()),
    retry: () => queue?.renewAttempts(),
    watch: shown.watch,
    sourceOf: shown.sourceOf,
    reportBroken: shown.reportBroken,
    /** Puts a picture first in the queue. Returns a function that undoes it. */
    prioritise(key: string) {
      onScreenCounts.set(key, onScreenCount(key) + 1);
      return () => void onScreenCounts.set(key, onScreenCount(key) - 1);
    },
  };
}
