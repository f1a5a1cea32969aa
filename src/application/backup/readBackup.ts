import { strFromU8 } from 'fflate/browser';
import { safeParse } from 'valibot';
import type { PickedFile } from '@/services/backups/types';
import { parseFields } from '../saved/json';
import {
  APP_NAME,
  BACKUP_VERSION,
  BackupError,
  MANIFEST,
  MANIFEST_NAME,
  MOST_BYTES,
  MOST_FILE_BYTES,
} from './manifest';
import { listZip, type ZipEntry } from './zip';

const LEAVES_ITS_FOLDER = /^\/|^\w:|(^|\/)\.\.(\/|$)/;

function notWhole(error?: unknown): never {
  throw error instanceof BackupError ? error : new BackupError('notWhole');
}

function checkSize(files: ZipEntry[], most: number) {
  if (files.reduce((sum, { size }) => sum + size, 0) > most) throw new BackupError('tooLarge');
}

const depthOf = ({ name }: ZipEntry) => name.split('/').length;

/** A backup that was unzipped and zipped again lies in a folder, among stray files. */
async function readManifest(files: ZipEntry[]) {
  const [file, other] = files
    .filter(({ name }) => name.split('/').at(-1) === MANIFEST_NAME)
    .sort((a, b) => depthOf(a) - depthOf(b));
  if (!file) throw new BackupError('foreign');
  if (other && depthOf(other) === depthOf(file)) throw new BackupError('several');
  checkSize([file], MOST_FILE_BYTES);
  const fields = parseFields(strFromU8(await file.read().catch(notWhole))) ?? notWhole();
  if (fields.app !== APP_NAME) throw new BackupError('foreign');
  if (Number(fields.version) > BACKUP_VERSION) throw new BackupError('newer');
  const result = safeParse(MANIFEST, fields, { abortEarly: true });
  if (!result.success) notWhole();
  return { manifest: result.output, folder: file.name.slice(0, -MANIFEST_NAME.length) };
}

export type Backup = Awaited<ReturnType<typeof readBackup>>;

/** Checks all but the photos' checksums, which are checked as each is read. */
export async function readBackup(zip: PickedFile) {
  const files = await listZip(zip).catch(notWhole);
  if (files.some(({ name }) => LEAVES_ITS_FOLDER.test(name))) throw new BackupError('unsafe');
  checkSize(files, MOST_BYTES);
  const { manifest, folder } = await readManifest(files);

  const unclaimed = new Map(files.map((file) => [file.name, file]));
  function claimPhoto(path: string) {
    const file = unclaimed.get(folder + path);
    if (!file?.size) throw new BackupError('lacksPhoto');
    unclaimed.delete(file.name);
    checkSize([file], MOST_FILE_BYTES);
    return () => file.read().catch(notWhole);
  }
  const entries = new Map(manifest.log.map((entry) => [entry.id, entry]));
  const log = [...entries.values()].map((entry) => ({
    entry,
    readPhoto: entry.photoPath === null ? null : claimPhoto(entry.photoPath),
  }));
  return { ...manifest, log };
}
