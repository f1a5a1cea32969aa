import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate/browser';
import type { CookLog } from '@/domain/cookLog';
import type { WriteBytes } from '@/services/backups/types';
import type { Context } from '../context';
import {
  APP_NAME,
  BACKUP_VERSION,
  BackupError,
  MANIFEST_NAME,
  MOST_BYTES,
  type Manifest,
} from './manifest';
import { createZipWriter } from './zip';

export async function writeBackup(context: Context, entries: CookLog[], write: WriteBytes) {
  const { settings, boil, progress } = context.saved.store.getState();
  let size = 0;
  const zip = createZipWriter((bytes) => {
    size += bytes.length;
    // Restore would refuse a larger backup.
    if (size > MOST_BYTES) throw new BackupError('tooLarge');
    return write(bytes);
  });

  const log: CookLog[] = [];
  for (const entry of entries) {
    const photo = entry.photoPath && (await context.services.photoStore.read(entry.photoPath));
    const path = `photos/${lightFormat(entry.createdAt, 'yyyy-MM-dd')}-${entry.id}.jpg`;
    const hasPhoto = photo && photo.length > 0;
    if (hasPhoto) await zip.add(path, photo);
    log.push({ ...entry, photoPath: hasPhoto ? path : null });
  }

  const manifest: Manifest = {
    app: APP_NAME,
    version: BACKUP_VERSION,
    settings: { measures: settings.measures, viewMode: settings.viewMode },
    boil,
    progress,
    log,
  };
  await zip.add(MANIFEST_NAME, strToU8(JSON.stringify(manifest, null, 2)));
  await zip.end();
}
