/** The last task to ask for each lock, for each map of entries. Tabs share one map. */
const locks = new WeakMap();

export function memoryStorage(entries = new Map()) {
  const storage = {
    entries,
    /** The keys written, in order. */
    writes: [],
    /** Replace to make chosen writes fail. */
    refuses: (_key) => false,
    get: async (key) => entries.get(key) ?? null,
    async set(key, value) {
      if (storage.refuses(key)) throw new Error('The disk is full');
      storage.writes.push(key);
      entries.set(key, value);
    },
    remove: async (key) => void entries.delete(key),
    keys: async () => [...entries.keys()],
    lock(name, task) {
      const result = (locks.get(entries)?.[name] ?? Promise.resolve()).then(task);
      locks.set(entries, { ...locks.get(entries), [name]: result.catch(() => {}) });
      return result;
    },
    /** As when the process that holds the lock dies. */
    releaseLock: () => void locks.delete(entries),
    onOutsideChange: () => () => {},
    onClosing() {},
  };
  return storage;
}
