export interface ImageAsset {
  key: string;
  state: 'bundled' | 'pending' | 'downloading' | 'ready' | 'failed';
  /** Relative to the pictures folder, because iOS moves that folder when the app is updated. */
  localPath: string | null;
  /** The attempts that have failed. */
  attempts: number;
  lastError: string | null;
}

const RETRY_WAITS = [5_000, 30_000, 120_000, 120_000];

/** Milliseconds until the next attempt, or undefined when the last one is spent. */
export const retryWait = (failedAttempts: number) => RETRY_WAITS[failedAttempts - 1];

export const pendingAsset = (key: string): ImageAsset => ({
  key,
  state: 'pending',
  localPath: null,
  attempts: 0,
  lastError: null,
});

export const readyAsset = (asset: ImageAsset, localPath: string): ImageAsset => ({
  ...asset,
  state: 'ready',
  localPath,
  lastError: null,
});

export const failedAsset = (asset: ImageAsset, lastError: string): ImageAsset => ({
  ...asset,
  state: 'failed',
  localPath: null,
  attempts: asset.attempts + 1,
  lastError,
});

export const isMissing = ({ state }: ImageAsset) => state !== 'bundled' && state !== 'ready';

export const hasGivenUp = ({ state, attempts }: ImageAsset) =>
  state === 'failed' && !retryWait(attempts);

/** A picture stays among the failed while it is tried again, so that the count holds still. */
export const countAssets = (assets: readonly ImageAsset[]) => ({
  ready: assets.filter(({ state }) => state === 'ready').length,
  failed: assets.filter((asset) => isMissing(asset) && asset.attempts > 0).length,
});
