import { array, enum as oneOf, int, literal, nullable, object, string } from 'zod/mini';
import type { ImageAsset } from '@/domain/pictures/imageAsset';
import type { SavedAsset } from '@/domain/pictures/restoreAssets';
import type { Clock } from '@/services/clock/types';
import type { KeyValueStorage } from '@/services/storage/types';

const STORAGE_KEY = 'pictures';
const FORMAT_VERSION = 1;
const BATCH_MILLISECONDS = 2_000;

const savedRecords = () =>
  object({
    version: literal(FORMAT_VERSION),
    assets: array(
      object({
        key: string(),
        state: oneOf(['bundled', 'pending', 'downloading', 'ready', 'failed']),
        attempts: int(),
        lastError: nullable(string()),
      }),
    ),
  });

/** The records can be rebuilt from the files, so neither a bad read nor a failed write is an error. */
export function createAssetRecords(
  { storage, clock }: { storage: KeyValueStorage; clock: Clock },
  currentAssets: () => ImageAsset[],
) {
  let storedText: string | null = null;
  let cancelBatch: (() => void) | null = null;

  function saveNow() {
    cancelBatch?.();
    cancelBatch = null;
    const text = JSON.stringify({ version: FORMAT_VERSION, assets: currentAssets() });
    if (text === storedText) return;
    storedText = text;
    storage.set(STORAGE_KEY, text).catch(() => (storedText = null));
  }

  return {
    async read(): Promise<SavedAsset[]> {
      try {
        storedText = await storage.get(STORAGE_KEY);
        return storedText ? savedRecords().parse(JSON.parse(storedText)).assets : [];
      } catch {
        return [];
      }
    },
    saveNow,
    saveSoon() {
      cancelBatch ??= clock.after(BATCH_MILLISECONDS, saveNow);
    },
  };
}
