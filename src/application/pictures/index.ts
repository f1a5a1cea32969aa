import { useCallback, useSyncExternalStore } from 'react';
import type { ImageSourcePropType } from 'react-native';
import { useStore } from 'zustand';
import { bundledPictures } from '@/content/pictures/bundled';
import remote from '@/content/pictures/remote.json';
import { services } from '@/services';
import { createPictures, type PictureStatus } from './createPictures';

const pictures = createPictures(services, { bundled: Object.keys(bundledPictures), remote });

export const startPictures = (): void => void pictures.start();

export const retryPictures = (): void => pictures.retry();

export const prioritisePicture = pictures.prioritise;

export const usePictureStatus = (): PictureStatus => useStore(pictures.status);

export const useHasGivenUp = (key: string) => useStore(pictures.givenUp, (keys) => keys.has(key));

/** A null source means that the placeholder shows. */
export function usePicture(key: string): {
  source: ImageSourcePropType | null;
  reportBroken(): void;
} {
  const bundled = bundledPictures[key];

  const subscribe = useCallback(
    (redraw: () => void) => (bundled ? () => {} : pictures.watch(key, redraw)),
    [bundled, key],
  );
  const source = useSyncExternalStore(subscribe, () => bundled ?? pictures.sourceOf(key));

  return { source, reportBroken: () => pictures.reportBroken(key) };
}
