import * as v from 'valibot';
import type { ImageAsset } from '@/domain/pictures/imageAsset';
import type { SavedAsset } from '@/domain/pictures/restoreAssets';
import type { Clock } from '@/services/clock/types';
import type { KeyValueStorage } from '@/services/storage/types';
import { decode, encode, type Format } from '../saved/format';
import { listOf } from '../saved/salvage';

const STORAGE_KEY = 'pictures';
const BATCH_MILLISECONDS = 2_000;

const FORMAT: Format<{ assets: SavedAsset[] }> = {
  migrations: [],
  schema: v.object({
    assets: listOf(
      v.object({
        key: v.string(),
        state: v.picklist(['bundled', 'pending', 'downloading', 'ready', 'failed']),
        attempts: v.pipe(v.number(), v.integer(), v.minValue(0)),
        lastError: v.nullable(v.string()),
      }),
    ),
  }),
};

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
    const text = encode(FORMAT, { assets: currentAssets() });
    if (text === storedText) return;
    storedText = text;
    storage.set(STORAGE_KEY, text).catch(() => (storedText = null));
  }

  return {
    async read(): Promise<SavedAsset[]> {
      try {
        storedText = await storage.get(STORAGE_KEY);
        return decode(FORMAT, storedText ?? '')?.content.assets ?? [];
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
