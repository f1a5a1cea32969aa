import { useEffect, useState } from 'react';
import { app } from '@/application/app';

/** Opens a photo in the store. Undefined while it opens, and null if there is no such file. */
export function usePhotoUri(name: string | undefined) {
  const [opened, setOpened] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (!name) return;
    const opening = app.log.openPhoto(name).catch(() => null);
    let isCurrent = true;
    void opening.then((photo) => isCurrent && setOpened({ name, uri: photo?.uri ?? null }));
    return () => {
      isCurrent = false;
      void opening.then((photo) => photo?.release());
    };
  }, [name]);
  if (!name) return null;
  return opened?.name === name ? opened.uri : undefined;
}
