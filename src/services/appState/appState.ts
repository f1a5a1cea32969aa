import { AppState } from 'react-native';
import type { AppStateSource } from './types';

export const appState: AppStateSource = {
  isInFront: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
