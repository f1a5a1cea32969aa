import { lightFormat } from 'date-fns/lightFormat';
import { createStore } from 'zustand/vanilla';
import { badges } from '@/content/badges';
import { isoTime } from '@/domain/isoTime';
import { unlockBadges } from '@/domain/progress/badges';
import { uniteProgress } from '@/domain/progress/progress';
import { t } from '@/i18n';
import type { PickedFile } from '@/services/backups/types';
import type { Context } from '../context';
import type { Log } from '../log/createLog';
import { intoTrash, photoName } from '../log/trash';
import { BackupError } from './manifest';
import { readBackup, type Backup } from './readBackup';
import { writeBackup } from './writeBackup';

type Job = 'save' | 'restore';

export function createBackups(context: Context, log: Log) {
  const { services, saved, toasts } = context;
  const { backupFiles, clock, photoStore } = services;
  const running = createStore<Job | null>(() => null);

  /** Photos go first, so a kill leaves no entry without its own. A failure takes back what was added. */
  async function addEntries(backup: Backup) {
    const known = new Set((await log.readAll()).map(({ id }) => id));
    const { logBook } = saved.store.getState();
    const missing = backup.log.filter(({ entry }) => !known.has(entry.id)).reverse();
    try {
      const entries = [];
      for (const { entry, readPhoto } of missing) {
        const name = photoName(logBook, entry.number, entry.id);
        if (readPhoto) await photoStore.write(name, await readPhoto());
        entries.push({ ...entry, photoPath: readPhoto && name });
      }
      await log.append(logBook, entries);
      return entries.length;
    } catch (error) {
      saved.update(intoTrash(missing.map(({ entry }) => entry.id)));
      await log.sync();
      throw error;
    }
  }

  async function restore(file: PickedFile) {
    const backup = await readBackup(file);
    // A new install has not stored its log book yet, and a second attempt must name photos by the same one.
    saved.update((state) => ({ ...state }));
    await saved.flush();
    const count = await addEntries(backup);
    const at = isoTime(clock.now());
    saved.update((state) => ({
      ...state,
      boil: backup.boil,
      settings: { ...state.settings, measures: backup.settings.measures },
      progress: unlockBadges(uniteProgress(state.progress, backup.progress), badges, at),
    }));
    await saved.sync();
    toasts.show(t('backup.restored', { count }));
  }

  async function run(job: Job, work: () => Promise<void>) {
    if (running.getState()) return;
    running.setState(job, true);
    try {
      await work();
    } catch (error) {
      const reason = error instanceof BackupError ? error.reason : job;
      toasts.show(`${t(`backup.failed.${job}`)} ${t(`backup.because.${reason}`)}`, 'error');
      await backupFiles.clear().catch(() => {});
    }
    running.setState(null, true);
  }

  return {
    running,

    save: () =>
      run('save', async () => {
        const entries = await log.readAll();
        const name = `egg-recipes-${lightFormat(clock.now(), 'yyyy-MM-dd')}.zip`;
        const how = await backupFiles.save(name, (write) => writeBackup(context, entries, write));
        if (how === 'downloaded') toasts.show(t('backup.downloaded'));
      }),

    restore: () =>
      run('restore', async () => {
        const file = await backupFiles.pick();
        if (file) await restore(file).finally(file.close);
      }),
  };
}
