import type { KeyValueStorage } from './types';

// Each tab reads its own copy of localStorage, and a lock can reach it before the last holder's
// writes do. So a holder ends by storing a revision number, and announces that number in the name of
// a second lock. Writes arrive in order: the next holder has them all once it has that revision.
const revisionKey = (name: string) => `revision/${name}`;
/** Far longer than a write takes to reach another tab. */
const DELIVERY_LIMIT_MS = 2000;

const ownRevisions = new Map<string, number>();

const storedRevision = (key: string) => Number(localStorage.getItem(key)) || 0;

async function announcedRevision(key: string) {
  const { held = [] } = await navigator.locks.query();
  const revisions = held.map(({ name = '' }) => Number(name.split(`${key}/`)[1]) || 0);
  return Math.max(0, ...revisions);
}

const arrivalOf = (key: string, revision: number) =>
  new Promise<void>((resolve) => {
    function stop() {
      clearTimeout(limit);
      window.removeEventListener('storage', check);
      resolve();
    }
    const check = () => storedRevision(key) >= revision && stop();
    const limit = setTimeout(stop, DELIVERY_LIMIT_MS);
    window.addEventListener('storage', check);
    check();
  });

async function announce(key: string, revision: number) {
  localStorage.setItem(key, String(revision));
  ownRevisions.set(key, revision);
  await new Promise((announced, failed) => {
    const hold = () => {
      announced(revision);
      return new Promise((release) => setTimeout(release, DELIVERY_LIMIT_MS));
    };
    navigator.locks.request(`${key}/${revision}`, { mode: 'shared' }, hold).catch(failed);
  });
}

const acrossTabs: KeyValueStorage['lock'] = (name, task) =>
  navigator.locks.request(name, async () => {
    const key = revisionKey(name);
    const latest = await announcedRevision(key);
    if (latest > (ownRevisions.get(key) ?? 0)) await arrivalOf(key, latest);
    try {
      return await task();
    } finally {
      // Full storage can refuse the revision, which must not undo a task that worked.
      await announce(key, Math.max(latest, storedRevision(key)) + 1).catch(() => {});
    }
  });

/** Plain HTTP has no Web Locks, and a page that is served that way must still save. */
export const lock: KeyValueStorage['lock'] = (name, task) =>
  isSecureContext ? acrossTabs(name, task) : task();
