import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * False under another screen, in the background and in a hidden tab. The stack freezes a screen
 * only after it has been drawn once more without focus, so what this guards does unmount.
 */
export function useIsInView() {
  const state = useSyncExternalStore(onAppStateChange, () => AppState.currentState);
  return useIsFocused() && state !== 'background';
}
