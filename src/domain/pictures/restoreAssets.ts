import { pictureFileName, type PictureCatalogue } from './catalogue';
import { pendingAsset, readyAsset, retryWait, type ImageAsset } from './imageAsset';

export type SavedAsset = Pick<ImageAsset, 'key' | 'state' | 'attempts' | 'lastError'>;

/**
 * A picture that had run out of attempts starts afresh, since the connection may have come back
 * while the app was closed.
 */
function resumedAsset(key: string, saved: SavedAsset | undefined): ImageAsset {
  if (!saved || saved.state === 'ready' || !retryWait(saved.attempts)) return pendingAsset(key);
  return { ...pendingAsset(key), attempts: saved.attempts, lastError: saved.lastError };
}

/** The files decide what is ready, because only a checked download gets a picture's name. */
export function restoreAssets(
  catalogue: PictureCatalogue,
  saved: readonly SavedAsset[],
  files: readonly string[],
): { assets: ImageAsset[]; unusedFiles: string[] } {
  const savedByKey = new Map(saved.map((asset) => [asset.key, asset]));
  const unclaimed = new Set(files);
  const bundled = catalogue.bundled.map((key): ImageAsset => ({
    ...pendingAsset(key),
    state: 'bundled',
  }));
  const remote = Object.entries(catalogue.remote).map(([key, hash]) => {
    const file = pictureFileName({ key, hash });
    return unclaimed.delete(file)
      ? readyAsset(pendingAsset(key), file)
      : resumedAsset(key, savedByKey.get(key));
  });
  return { assets: [...bundled, ...remote], unusedFiles: [...unclaimed] };
}
