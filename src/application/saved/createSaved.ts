import { createStore } from 'zustand/vanilla';
import type { KitchenServices } from '@/services/types';
import { createBackoff } from '../backoff';
import { isoTime } from '../context';
import type { Session, StorageFault } from '../session';
import { rebuildCounts } from './counts';
import { decode, encode, NewerFormatError } from './format';
import { kitchenLosses, withLosses } from './losses';
import { kitchenFormat } from './schema';
import { setAside } from './setAside';
import { BLANK_STATE, firstState, type Change, type SavedState } from './state';

export const STATE_KEY = 'kitchen';

export type Saved = ReturnType<typeof createSaved>;

/** The stored state. Every write is preceded by a read, so nothing unseen is overwritten. */
export function createSaved(services: KitchenServices, session: Session) {
  const { storage, device, clock } = services;
  const store = createStore<SavedState>(() => BLANK_STATE);
  const backoff = createBackoff(clock, sync);
  const unwritten: Change[] = [];
  let first: SavedState | undefined;
  let knownText: string | null = null;
  /** The stored text, while it is damaged and has not been set aside yet. */
  let original: { text: string; isSalvaged: boolean } | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  const defaults = () => (first ??= firstState(device));
  const isDirty = () => unwritten.length > 0 || original !== null;

  function setFault(storageFault: StorageFault | null) {
    if (session.getState().storageFault !== storageFault) session.setState({ storageFault });
    // Waiting does not help with a newer release's data.
    if (storageFault === null || storageFault === 'newer') backoff.succeeded();
    else backoff.failed();
  }

  const rebase = (base: SavedState) =>
    store.setState(unwritten.reduce((state, change) => change(state), base));

  function load(text: string) {
    const decoded = decode(kitchenFormat(defaults()), text);
    const isWhole = decoded?.damaged.length === 0;
    if (isWhole) rebase(decoded.content);
    // Text that turns unreadable while the app runs is replaced by what is in memory.
    else if (decoded || knownText === null) {
      const state = decoded?.content ?? defaults();
      const progress = decoded?.damaged.includes('progress')
        ? rebuildCounts(state.progress, isoTime(clock.now()))
        : state.progress;
      rebase(withLosses(kitchenLosses(STATE_KEY, decoded))({ ...state, progress }));
    }
    original = isWhole ? null : { text, isSalvaged: decoded !== null };
    knownText = text;
  }

  async function read() {
    try {
      const text = await storage.get(STATE_KEY);
      if (text !== null && text !== knownText) load(text);
    } catch (error) {
      setFault(error instanceof NewerFormatError ? 'newer' : 'unreadable');
      throw error;
    } finally {
      if (store.getState().logBook === '') rebase(defaults());
    }
    // Only now that the timers are known, since a fault is what protects their alerts.
    if (session.getState().storageFault !== 'full' || !isDirty()) setFault(null);
  }

  async function write(change: Change) {
    if (original) await setAside(services, STATE_KEY, original.text, original.isSalvaged);
    const included = unwritten.length;
    const text = encode(kitchenFormat(defaults()), change(store.getState()));
    await storage.set(STATE_KEY, text);
    knownText = text;
    original = null;
    unwritten.splice(0, included);
    setFault(null);
  }

  async function flush() {
    try {
      if (isDirty()) await write((state) => state);
    } catch (error) {
      setFault('full');
      throw error;
    }
  }

  function enqueue<Value>(task: () => Promise<Value>) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  const readThen = <Value>(task: (state: SavedState) => Promise<Value>) =>
    storage.lock(() => read().then(() => task(store.getState())));

  /** Takes up outside changes and writes ours. It never rejects: a fault shows in the session. */
  function sync(): Promise<void> {
    return enqueue(async () => {
      // Reading alone needs no lock, so a launch does not wait for one.
      if (!isDirty()) await read();
      if (isDirty()) await readThen(flush);
    }).catch(() => {});
  }

  /** Shows at once, and is written behind until the write holds. */
  function update(change: Change) {
    const before = store.getState();
    const after = change(before);
    if (after === before) return;
    unwritten.push(change);
    store.setState(after);
    void sync();
  }

  storage.onClosing(() => {
    if (isDirty())
      read()
        .then(flush)
        .catch(() => {});
  });

  return {
    store,
    sync,
    update,
    defaults,

    /** Runs `task` on up-to-date state, while nothing else in any tab is writing. */
    withLock: <Value>(task: (state: SavedState) => Promise<Value>) => enqueue(() => readThen(task)),

    /** Inside the lock: writes what `update` has left pending. */
    flush,

    /** Inside the lock: shows only once it is written. */
    async commit(change: Change) {
      await write(change);
      store.setState(change(store.getState()));
    },

    /** Inside the lock: corrects damage that only other entries could show. */
    repair(change: Change) {
      if (knownText !== null) original ??= { text: knownText, isSalvaged: true };
      update(change);
    },
  };
}
