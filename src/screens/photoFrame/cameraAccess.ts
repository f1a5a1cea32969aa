import { useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const BUSY_AFTER_MS = 5000;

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

/** A phone's preview releases the camera itself, and a shot from a stopped one fails. */
export function useCameraStream(_onStopped: () => void) {}

/** Gives the preview's `onCameraReady`. On Android, the only sign of a busy camera is that it never comes. */
export function useCameraReady({ onReady, onBusy }: Record<'onReady' | 'onBusy', () => void>) {
  const [isWaiting, setWaiting] = useState(true);
  const giveUp = useEffectEvent(onBusy);
  useEffect(() => {
    if (!isWaiting) return;
    const timeout = setTimeout(() => giveUp(), BUSY_AFTER_MS);
    return () => clearTimeout(timeout);
  }, [isWaiting]);
  return () => {
    setWaiting(false);
    onReady();
  };
}
