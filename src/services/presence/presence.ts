import { AppState } from 'react-native';
import type { Presence } from './types';

export const presence: Presence = {
  isInFront: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
