import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { share } from './share';
import type { Device } from './types';

export const device: Device = {
  uuid: () => randomUUID(),
  region: () => getLocales()[0].regionCode,
  share,
};
