import { createStore } from 'zustand/vanilla';
import type { KitchenServices } from '@/services/types';
import type { Session, StorageFault } from '../session';
import { createDecoder, encode, NewerFormatError } from './documents';
import { stateSchema } from './schema';
import { BLANK_STATE, firstState, type Change, type SavedState } from './state';

export const STATE_KEY = 'kitchen';

export type Saved = ReturnType<typeof createSaved>;

/** The stored state. Every write is preceded by a read, so nothing unseen is overwritten. */
export function createSaved(services: KitchenServices, session: Session) {
  const { storage, device } = services;
  const decode = createDecoder(services, session);
  const store = createStore<SavedState>(() => BLANK_STATE);
  let knownText: string | null = null;
  const unwritten: Change[] = [];
  let lastTurn: Promise<unknown> = Promise.resolve();

  function failWith(storageFault: StorageFault, error: unknown): never {
    session.setState({ storageFault });
    throw error;
  }

  const rebase = (base: SavedState) =>
    store.setState(unwritten.reduce((state, change) => change(state), base));

  async function read() {
    try {
      const text = await storage.get(STATE_KEY);
      if (text === null || text === knownText) return;
      const stored = await decode(STATE_KEY, text, stateSchema);
      if (stored) {
        knownText = text;
        rebase(stored);
      }
    } catch (error) {
      failWith(error instanceof NewerFormatError ? 'newer' : 'unreadable', error);
    } finally {
      if (store.getState().logBook === '') rebase(firstState(device));
    }
  }

  async function write(state: SavedState) {
    const included = unwritten.length;
    const text = encode(state);
    await storage.set(STATE_KEY, text);
    knownText = text;
    unwritten.splice(0, included);
    if (session.getState().storageFault) session.setState({ storageFault: null });
  }

  /** Runs `task` when no other one is using storage, on state that is up to date. */
  function inTurn<Value>(task: (state: SavedState) => Promise<Value>): Promise<Value> {
    const turn = lastTurn.then(read).then(() => task(store.getState()));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  /** Takes up outside changes and writes ours. A fault shows in the session. */
  const sync = () =>
    inTurn(async (state) => {
      if (unwritten.length) await write(state).catch((error) => failWith('full', error));
    }).catch(() => {});

  return {
    store,
    inTurn,
    sync,
    /** Shows at once, and is written behind. */
    update(change: Change) {
      const before = store.getState();
      const after = change(before);
      if (after === before) return;
      unwritten.push(change);
      store.setState(after);
      void sync();
    },
    /** Shows only once it is written. For use inside a turn. */
    async commit(change: Change) {
      await write(change(store.getState()));
      store.setState(change(store.getState()));
    },
  };
}
