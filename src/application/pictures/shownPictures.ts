import { pictureFileName, type PictureCatalogue } from '@/domain/pictures/catalogue';
import type { OpenPicture } from '@/services/files/types';
import type { ImageSource } from '@/services/images/types';

interface Shown {
  listeners: Set<() => void>;
  picture: OpenPicture | null;
  source: { uri: string } | null;
  /** A counter by which `open` recognises a result that has become stale. */
  opening: number;
}

/** Keeps a downloaded picture open for as long as a component shows it. */
export function createShownPictures(
  imageSource: ImageSource,
  hashes: PictureCatalogue['remote'],
  onLost: (key: string) => void,
) {
  const shownByKey = new Map<string, Shown>();

  function replace(shown: Shown, picture: OpenPicture | null) {
    shown.opening += 1;
    if (picture === shown.picture) return;
    shown.picture?.release();
    shown.picture = picture;
    shown.source = picture && { uri: picture.uri };
    shown.listeners.forEach((listener) => listener());
  }

  /** Does nothing unless a component is waiting for the picture. */
  async function open(key: string) {
    const shown = shownByKey.get(key);
    const hash = hashes[key];
    if (!shown || shown.picture || !hash) return;
    const opening = ++shown.opening;
    const picture = await imageSource.open(pictureFileName({ key, hash })).catch(() => null);
    if (opening !== shown.opening) picture?.release();
    else if (picture) replace(shown, picture);
    else onLost(key);
  }

  return {
    open,
    sourceOf: (key: string) => shownByKey.get(key)?.source ?? null,
    /** Returns a function that unsubscribes. */
    watch(key: string, listener: () => void) {
      const shown = shownByKey.get(key) ?? {
        listeners: new Set(),
        picture: null,
        source: null,
        opening: 0,
      };
      shownByKey.set(key, shown);
      shown.listeners.add(listener);
      if (shown.listeners.size === 1) void open(key);
      return () => {
        shown.listeners.delete(listener);
        if (shown.listeners.size > 0) return;
        replace(shown, null);
        shownByKey.delete(key);
      };
    },
    reportBroken(key: string) {
      const shown = shownByKey.get(key);
      if (!shown?.picture) return;
      replace(shown, null);
      onLost(key);
    },
  };
}
