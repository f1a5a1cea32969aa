import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks at first need, and looks again when the cook is back from the settings. Null while asking. */
export function useIsCameraAllowed(): boolean | null {
  const [permission, , refresh] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => subscription.remove();
  }, [refresh]);
  return permission && permission.granted;
}

/** On a phone the preview itself lets go of the camera when it is unmounted. */
export function useCameraRelease() {}

/** Gives the preview's `onCameraReady`. */
export const useCameraReady = (onReady: () => void): (() => void) | undefined => onReady;
