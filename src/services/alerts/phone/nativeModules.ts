import { requireOptionalNativeModule } from 'expo';
import { Platform, TurboModuleRegistry } from 'react-native';
import type { CountdownBackend } from './types';

// Each asks for the native module first, as Metro treats a failed import as fatal. Metro also drops
// the other platform's branch, and with it that library, from a release bundle.

export async function loadNotifyKit() {
  if (Platform.OS === 'android') {
    if (TurboModuleRegistry.get('NotifeeApiModule')) return import('./android');
  }
  return null;
}

export async function loadCountdowns(): Promise<CountdownBackend | undefined> {
  if (Platform.OS === 'ios') {
    if (requireOptionalNativeModule('ExpoWidgets')) {
      return (await import('./ios/liveActivities')).liveActivities;
    }
  }
  return (await loadNotifyKit())?.countdownNotifications;
}
