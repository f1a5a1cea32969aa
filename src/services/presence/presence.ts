import { AppState, Platform } from 'react-native';
import type { Presence } from './types';

export const presence: Presence = {
  // A hidden browser tab keeps running, and its sound is the alarm.
  isInFront: () => Platform.OS === 'web' || AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
