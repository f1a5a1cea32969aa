import * as v from 'valibot';
import { MEASURES, VIEW_MODES } from '@/domain/scaling/options';
import { adjustments, logEntryFields, progressFields } from '../saved/schema';

export const MANIFEST_NAME = 'backup.json';
export const APP_NAME = 'egg-recipe-cooking';
export const BACKUP_VERSION = 1;

export const MOST_BYTES = 2 * 2 ** 30;
/** One file is held in memory whole. This is some 70,000 log entries, or any camera's shot. */
export const MOST_FILE_BYTES = 32 * 2 ** 20;

const textUpTo = (length: number) => v.pipe(v.string(), v.maxLength(length));

const entry = v.object({
  ...logEntryFields,
  recipeId: textUpTo(100),
  note: textUpTo(4000),
  frameId: v.nullable(textUpTo(100)),
});

/** In the log, `photoPath` is a path in the zip, from the manifest's own folder. */
export const MANIFEST = v.object({
  app: v.literal(APP_NAME),
  version: v.literal(BACKUP_VERSION),
  settings: v.object({ measures: v.picklist(MEASURES), viewMode: v.picklist(VIEW_MODES) }),
  boil: v.object(adjustments),
  progress: v.object({
    ...progressFields,
    // Progress is written with every timer, so it must stay small.
    recipes: v.pipe(progressFields.recipes, v.maxEntries(1000)),
  }),
  log: v.array(entry),
});

export type Manifest = v.InferOutput<typeof MANIFEST>;

type Reason =
  | 'notWhole'
  | 'lacksPhoto'
  | 'unsupported'
  | 'foreign'
  | 'several'
  | 'unsafe'
  | 'newer'
  | 'tooLarge';

/** Its reason names the message that the cook is shown. */
export class BackupError extends Error {
  constructor(readonly reason: Reason) {
    super(reason);
  }
}
