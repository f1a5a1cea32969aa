import { createStore } from 'zustand/vanilla';
import { isoTime } from '@/domain/isoTime';
import type { AppServices } from '@/services/types';
import { createBackoff } from '../backoff';
import { createQueue } from '../queue';
import type { Session, StorageFault } from '../session';
import { rebuildCounts } from './counts';
import { decode, encode, NewerFormatError } from './format';
import { kitchenLosses, withLosses } from './losses';
import { kitchenFormat } from './schema';
import { setAside } from './setAside';
import { BLANK_STATE, firstState, STATE_KEY, type Change, type SavedState } from './state';

export type Saved = ReturnType<typeof createSaved>;

/** The stored state. Every write is preceded by a read, so nothing unseen is overwritten. */
export function createSaved(services: AppServices, session: Session) {
  const { storage, device, clock } = services;
  const store = createStore<SavedState>(() => BLANK_STATE);
  const backoff = createBackoff(clock, sync);
  const enqueue = createQueue();
  const unwritten: Change[] = [];
  let first: SavedState | undefined;
  let knownText: string | null = null;
  /** The stored text, while it is damaged and has not been set aside yet. */
  let original: { text: string; isSalvaged: boolean } | null = null;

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
    // Cleared only after loading: while the fault is set, alertSync leaves unknown timers' alerts
    // alone.
    if (session.getState().storageFault !== 'full' || !isDirty()) setFault(null);
  }

  async function write() {
    try {
      if (original) await setAside(services, STATE_KEY, original.text, original.isSalvaged);
      const included = unwritten.length;
      const text = encode(kitchenFormat(defaults()), store.getState());
      await storage.set(STATE_KEY, text);
      knownText = text;
      original = null;
      unwritten.splice(0, included);
      setFault(null);
    } catch (error) {
      setFault('full');
      throw error;
    }
  }

  const readAndWrite = () => read().then(write);

  /** Takes up another tab's changes and writes ours, or rejects. */
  const flush = () =>
    enqueue(async () => {
      // Reading alone needs no lock, so a launch does not wait for one.
      if (!isDirty()) await read();
      if (isDirty()) await storage.lock(STATE_KEY, readAndWrite);
    });

  /** As `flush`, but a fault only shows in the session. */
  function sync(): Promise<void> {
    return flush().catch(() => {});
  }

  /**
   * Applies a change in memory at once, and writes it in the background, retrying until it is
   * stored.
   */
  function update(change: Change) {
    const before = store.getState();
    const after = change(before);
    if (after === before) return;
    unwritten.push(change);
    store.setState(after);
    void sync();
  }

  storage.onClosing(() => {
    if (isDirty()) readAndWrite().catch(() => {});
  });

  return { store, defaults, update, sync, flush, read: () => enqueue(read) };
}
