import { createStore } from 'zustand/vanilla';
import type { LibraryOutcome } from '@/services/photos/types';
import type { Context } from '../context';

export interface DraftPhoto {
  /** A temporary picture, which becomes a stored file only when its entry is saved. */
  uri: string;
  frameId: string;
  library: LibraryOutcome;
}

/** The photo of the entry that is being written. */
export function createPhotoDraft({ services: { photoLibrary, photoStore } }: Context) {
  const store = createStore<{ photo: DraftPhoto | null }>(() => ({ photo: null }));

  function replace(photo: DraftPhoto | null) {
    const former = store.getState().photo;
    store.setState({ photo });
    if (former) photoStore.discard(former.uri);
  }

  return {
    store,
    discardShot: photoStore.discard,
    clear: () => replace(null),

    /** The entry gets the photo whatever the photo library answers. */
    async saveAndAttach(uri: string, frameId: string) {
      replace({ uri, frameId, library: await photoLibrary.save(uri) });
    },
  };
}
