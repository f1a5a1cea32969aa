import { useEffect } from 'react';
import { services } from '@/services';

/** Keeps the screen on for as long as the component is mounted. */
export function useKeepAwake() {
  useEffect(() => services.keepAwake(), []);
}

export const needsHomeScreen = () => services.device.needsHomeScreen();
