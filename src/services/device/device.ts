import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Share } from 'react-native';
import type { Device } from './types';

export const device: Device = {
  uuid: () => randomUUID(),
  region: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock !== false,
  needsHomeScreen: () => false,
  async share(message) {
    await Share.share({ message });
    return 'shared';
  },
};
