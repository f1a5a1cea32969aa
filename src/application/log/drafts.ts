import { createStore } from 'zustand/vanilla';
import { findRecipeEntry } from '@/content/recipeIndex';
import { t } from '@/i18n';
import type { LibraryOutcome } from '@/services/photos/types';
import type { Context } from '../context';
import { servingsOf } from '../dishes';
import type { Change, Draft, SavedState } from '../saved/state';
import { intoTrash, photoName } from './trash';

type Content = Omit<Draft, 'id'>;

/** What Log entry shows for a recipe that has no draft. */
export function blankDraft(state: SavedState, recipeId: string): Content {
  const recipe = findRecipeEntry(recipeId) ?? { id: recipeId, baseServings: 1 };
  return { servings: servingsOf(state, recipe), note: '', photo: null };
}

/** `newId` is for a recipe that has no draft yet. */
export const withDraft =
  (recipeId: string, newId: string, changes: Partial<Content> = {}): Change =>
  (state) => {
    const before = state.drafts[recipeId] ?? { id: newId, ...blankDraft(state, recipeId) };
    const drafts = { ...state.drafts, [recipeId]: { ...before, ...changes } };
    return intoTrash('photo' in changes ? [before.photo?.name] : [])({ ...state, drafts });
  };

export function withoutDraft(state: SavedState, recipeId: string): SavedState {
  const { [recipeId]: _, ...drafts } = state.drafts;
  return { ...state, drafts };
}

function discarded(state: SavedState, recipeId: string) {
  const draft = state.drafts[recipeId];
  return intoTrash([draft?.id, draft?.photo?.name])(withoutDraft(state, recipeId));
}

function isBlank(state: SavedState, recipeId: string) {
  const { servings, note, photo } = state.drafts[recipeId] ?? {};
  return !note && !photo && servings === blankDraft(state, recipeId).servings;
}

/** Each recipe's unsaved entry, from its first change until it is saved or discarded. */
export function createDrafts({ services, saved, toasts }: Context, emptyTrash: () => unknown) {
  const { device, photoLibrary, photoStore } = services;
  const draftOf = (recipeId: string) => saved.store.getState().drafts[recipeId];
  /** What the photo library answered in this launch, by the photo's name. */
  const libraryOutcomes = createStore<Record<string, LibraryOutcome>>(() => ({}));

  function update(change: Change) {
    const { trash } = saved.store.getState();
    saved.update(change);
    if (saved.store.getState().trash !== trash) emptyTrash();
  }

  function edit(recipeId: string, changes: Partial<Content>) {
    const change = withDraft(recipeId, device.uuid(), changes);
    update((state) => {
      const edited = change(state);
      return isBlank(edited, recipeId) ? discarded(edited, recipeId) : edited;
    });
  }

  /** The draft is stored first and the file named after it, so a kill leaves no file without an owner. */
  async function attach(recipeId: string, frameId: string | null, copy: (name: string) => unknown) {
    withdrawUndo();
    saved.update(withDraft(recipeId, device.uuid()));
    await saved.sync();
    const id = draftOf(recipeId)?.id ?? device.uuid();
    const name = photoName(saved.store.getState().logBook, device.uuid(), id);
    try {
      await copy(name);
      // The draft may have been discarded or reset meanwhile.
      if (draftOf(recipeId)?.id === id) {
        edit(recipeId, { photo: { name, frameId } });
        return name;
      }
    } catch {
      if (isBlank(saved.store.getState(), recipeId)) discard(recipeId);
      toasts.show(t('photo.keepFailed'), 'error');
    }
    update(intoTrash([name]));
    return null;
  }

  let undoRemoval: (() => void) | undefined;

  function withdrawUndo() {
    if (undoRemoval && toasts.store.getState()?.undo === undoRemoval) toasts.dismiss();
  }

  // After Save or Reset there is no entry for a removed photo to go back to.
  saved.store.subscribe(({ progress, logBook }, before) => {
    if (progress.cookCount !== before.progress.cookCount || logBook !== before.logBook)
      withdrawUndo();
  });

  function discard(recipeId: string) {
    withdrawUndo();
    update((state) => discarded(state, recipeId));
  }

  return {
    libraryOutcomes,
    setNote: (recipeId: string, note: string) => edit(recipeId, { note }),
    setServings: (recipeId: string, servings: number) => edit(recipeId, { servings }),
    discard,

    /**
     * Takes over a temporary picture: a bare shot, or a framed one, which also goes to Photos.
     * Resolves to whether the draft has it.
     */
    async attachPhoto(recipeId: string, uri: string, frameId: string | null) {
      const name = await attach(recipeId, frameId, (file) => photoStore.keep(uri, file));
      if (name && frameId) libraryOutcomes.setState({ [name]: await photoLibrary.save(uri) });
      photoStore.discard(uri);
      return name !== null;
    },

    /** The file goes at once. Undo writes it again, from memory. */
    async removePhoto(recipeId: string) {
      const photo = draftOf(recipeId)?.photo;
      if (!photo) return;
      const bytes = await photoStore.read(photo.name).catch(() => null);
      edit(recipeId, { photo: null });
      if (!bytes) return;
      undoRemoval = () => {
        void attach(recipeId, photo.frameId, (name) => photoStore.write(name, bytes));
      };
      toasts.show(t('photo.removed'), 'info', undoRemoval);
    },
  };
}
