import { requireOptionalNativeModule } from 'expo';
import { Platform, TurboModuleRegistry } from 'react-native';
import type { TimerAlerts } from '../types';

/** What expo-notifications cannot do, and a native module of each platform adds. */
export interface Extras {
  showCountdown: TimerAlerts['startLive'];
  endCountdown: TimerAlerts['endLive'];
  listCountdowns(): Promise<string[]>;
  listenToTaps?(): void;
  alarmsAreInexact?(): Promise<boolean>;
  settingsPages?: {
    openExactAlarms(): Promise<void>;
    openNotifications(channelId?: string): Promise<void>;
  };
}

const NO_EXTRAS: Extras = {
  showCountdown: async () => null,
  endCountdown: async () => {},
  listCountdowns: async () => [],
};

/**
 * Asks for the native module first, as Metro treats a failed import as fatal. Metro also drops the
 * other platform's branch, and with it that library, from a release bundle.
 */
export async function loadExtras(): Promise<Extras> {
  if (Platform.OS === 'ios') {
    if (requireOptionalNativeModule('ExpoWidgets')) return (await import('./iosExtras')).iosExtras;
  } else if (TurboModuleRegistry.get('NotifeeApiModule')) {
    return (await import('./androidExtras')).androidExtras;
  }
  return NO_EXTRAS;
}
