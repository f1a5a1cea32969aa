import { dequal } from 'dequal/lite';
import { MAX_NOTE_LENGTH, textLength } from '@/domain/input/text';
import { isoTime } from '@/domain/isoTime';
import type { Activity } from '@/domain/progress/rewards';
import type { Context } from '../context';
import { withRewards, type Rewards } from '../rewards';
import type { SavedState } from '../saved/state';
import { finishDish } from '../timers/changes';
import { withoutDraft } from './drafts';
import type { LogPages } from './logPages';

/**
 * Writes a draft into the log under the draft's own id, so saving it twice makes one entry.
 * Call it while holding the log's lock.
 */
export async function saveDraft(
  context: Context,
  pages: LogPages,
  rewards: Rewards,
  recipeId: string,
): Promise<boolean> {
  const { services, saved, session } = context;
  await saved.flush();
  const { drafts, logBook, progress } = saved.store.getState();
  const draft = drafts[recipeId];
  // An earlier tap, or another tab, has saved it.
  if (!draft) return true;
  const { id, servings, photo } = draft;
  const note = draft.note.trim();
  if (textLength(note) > MAX_NOTE_LENGTH) return false;

  const now = services.clock.now();
  await pages.append(logBook, [
    {
      id,
      number: progress.cookCount + 1,
      recipeId,
      servings,
      note,
      photoPath: photo?.name ?? null,
      frameId: photo?.frameId ?? null,
      createdAt: isoTime(now),
    },
  ]);
  const before = saved.store.getState();
  // The cook has typed on meanwhile.
  if (!dequal(before.drafts[recipeId], draft)) return saveDraft(context, pages, rewards, recipeId);

  // This one change ends the draft, which shows the entry, and gives its eggs and closes its timers.
  const logged: Activity = { type: 'dishLogged', recipeId };
  const finish = (state: SavedState) => finishDish(withoutDraft(state, recipeId), recipeId, now);
  session.setState({ newestEntryId: id });
  saved.update((state) =>
    state.drafts[recipeId]?.id === id ? withRewards(finish(state).state, [logged], now) : state,
  );
  rewards.announce([logged, ...finish(before).activities], before.progress);
  await saved.sync();
  return true;
}
