import type { TimerAlerts } from './alerts/types';
import type { BackupFiles } from './backups/types';
import type { Clock } from './clock/types';
import type { Device } from './device/types';
import type { PhotoLibrary, PhotoStore } from './photos/types';
import type { AppStateSource } from './appState/types';
import type { AlarmSound } from './sound/types';
import type { StatsSink } from './stats/types';
import type { KeyValueStorage } from './storage/types';

/** What the app needs from the device. Tests pass in-memory versions. */
export interface AppServices {
  alerts: TimerAlerts;
  backupFiles: BackupFiles;
  clock: Clock;
  device: Device;
  photoLibrary: PhotoLibrary;
  photoStore: PhotoStore;
  appState: AppStateSource;
  sound: AlarmSound;
  /** Null in a build that names no endpoint. */
  stats: StatsSink | null;
  storage: KeyValueStorage;
}
