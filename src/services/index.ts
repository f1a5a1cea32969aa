import { timerAlerts } from './alerts/timerAlerts';
import { backupFiles } from './backups/backupFiles';
import { clock } from './clock/clock';
import { device } from './device/device';
import { imageSource } from './images/imageSource';
import { keepAwake } from './keepAwake/keepAwake';
import { network } from './network/network';
import { keepAppOffline } from './offline/keepAppOffline';
import { persistStorage } from './offline/persistStorage';
import { photoLibrary } from './photos/photoLibrary';
import { photoStore } from './photos/photoStore';
import { appState } from './appState/appState';
import { alarmSound } from './sound/alarmSound';
import { httpStatsSink } from './stats/httpStatsSink';
import { storage } from './storage/storage';

const statsUrl = process.env.EXPO_PUBLIC_STATS_URL?.trim();

/** Metro takes a module's `.web` twin in the browser, and the plain file on a phone. */
export const services = {
  alerts: timerAlerts,
  backupFiles,
  clock,
  device,
  imageSource,
  keepAppOffline,
  keepAwake,
  network,
  persistStorage,
  photoLibrary,
  photoStore,
  appState,
  sound: alarmSound,
  stats: statsUrl ? httpStatsSink(statsUrl) : null,
  storage,
};
