import { createStore } from 'zustand/vanilla';
import type { LibraryOutcome } from '@/services/photos/types';
import type { Context } from '../context';
import type { Change, Draft } from '../saved/state';
import { draftPhotoName, draftTrash, intoTrash, outOfTrash, photoTrash } from './trash';

/** More than any note that can be saved. A huge paste must not crowd the timers out of storage. */
const MOST_CODE_UNITS = 4000;

type Content = Omit<Draft, 'id'>;
const EMPTY: Content = { note: '', photo: null };

/** Whatever the change drops goes into the trash. `newId` is for a recipe that has no draft yet. */
const changeDraft =
  (recipeId: string, changes: Partial<Content>, newId = ''): Change =>
  (state) => {
    const { [recipeId]: before, ...others } = state.drafts;
    const after = { id: newId, ...EMPTY, ...before, ...changes };
    if (after.note === '' && !after.photo) {
      return before ? intoTrash(draftTrash(before))({ ...state, drafts: others }) : state;
    }
    const changed = { ...state, drafts: { ...others, [recipeId]: after } };
    const former = before?.photo;
    return former && former !== after.photo ? intoTrash(photoTrash(former.name))(changed) : changed;
  };

export const withoutDraft = (recipeId: string) => changeDraft(recipeId, EMPTY);

/** Each recipe's note and photo, from the first keystroke until they are saved or discarded. */
export function createDrafts({ services, saved }: Context, sweep: () => Promise<void>) {
  const { device, photoLibrary, photoStore } = services;
  /** What the photo library answered in this launch, by the photo's name. */
  const libraryOutcomes = createStore<Record<string, LibraryOutcome>>(() => ({}));

  function change(recipeId: string, changes: Partial<Content>) {
    const { trash } = saved.store.getState();
    saved.update(changeDraft(recipeId, changes, device.uuid()));
    if (saved.store.getState().trash !== trash) void sweep();
  }

  async function keepPhoto(recipeId: string, uri: string, frameId: string) {
    const name = draftPhotoName(device.uuid());
    const attach = changeDraft(recipeId, { photo: { name, frameId } }, device.uuid());
    // The photo starts out in the trash, so that a kill leaves no file that nothing names.
    await saved.commit(intoTrash(photoTrash(name)));
    await photoStore.keep(uri, name);
    await saved.commit((state) => outOfTrash([photoTrash(name)])(attach(state)));
    return name;
  }

  return {
    libraryOutcomes,
    discardShot: photoStore.discard,
    setNote: (recipeId: string, note: string) =>
      change(recipeId, { note: note.slice(0, MOST_CODE_UNITS) }),
    removePhoto: (recipeId: string) => change(recipeId, { photo: null }),
    discard: (recipeId: string) => change(recipeId, EMPTY),

    /** Resolves to whether the draft has the photo, which does not depend on the photo library. */
    async attachPhoto(recipeId: string, uri: string, frameId: string) {
      const name = await saved.withLock(() => keepPhoto(recipeId, uri, frameId)).catch(() => null);
      await sweep();
      if (name) libraryOutcomes.setState({ [name]: await photoLibrary.save(uri) });
      photoStore.discard(uri);
      return name !== null;
    },
  };
}
