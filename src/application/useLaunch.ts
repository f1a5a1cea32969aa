import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { services } from '@/services';
import { loadFonts } from '@/theme/fonts';
import { app } from './app';
import { persistOnceEarned } from './persistOnceEarned';
import { startPictures } from './pictures';

/** Lets the first screen and its own pictures have the device to themselves. */
const BACKGROUND_WORK_DELAY_MS = 600;

void preventAutoHideAsync();
const launch = Promise.allSettled([app.open(), loadFonts()]);

function startBackgroundWork() {
  startPictures();
  services.keepAppOffline();
  persistOnceEarned(app.saved, services.persistStorage);
  void app.log.open();
  // A browser is slow to answer this the first time, which should not be at the tap on Start.
  app.uses24HourClock();
}

/** True once the stored state has been read and a screen can be drawn. */
export function useLaunch() {
  const [ready, setReady] = useState(false);
  useEffect(() => void launch.then(() => setReady(true)), []);
  useEffect(() => {
    if (!ready) return;
    void hideAsync();
    return services.clock.after(BACKGROUND_WORK_DELAY_MS, startBackgroundWork);
  }, [ready]);
  return ready;
}
