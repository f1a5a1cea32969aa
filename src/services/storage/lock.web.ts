import type { KeyValueStorage } from './types';

// Each tab reads its own copy of localStorage, and a lock can reach it before the last holder's
// writes do. So a holder ends by storing a revision number, and announces that number in the name of
// a second lock. Writes arrive in order: the next holder has them all once it has that revision.
const REVISION_KEY = 'revision';
const ANNOUNCEMENT = 'storage-revision/';
/** Far longer than a write takes to reach another tab. */
const DELIVERY_LIMIT_MS = 2000;

let ownRevision = 0;

const storedRevision = () => Number(localStorage.getItem(REVISION_KEY)) || 0;

async function announcedRevision() {
  const { held = [] } = await navigator.locks.query();
  const revisions = held.map(({ name = '' }) => Number(name.split(ANNOUNCEMENT)[1]) || 0);
  return Math.max(0, ...revisions);
}

const arrivalOf = (revision: number) =>
  new Promise<void>((resolve) => {
    function stop() {
      clearTimeout(limit);
      window.removeEventListener('storage', check);
      resolve();
    }
    const check = () => storedRevision() >= revision && stop();
    const limit = setTimeout(stop, DELIVERY_LIMIT_MS);
    window.addEventListener('storage', check);
    check();
  });

async function announce(revision: number) {
  localStorage.setItem(REVISION_KEY, String(revision));
  ownRevision = revision;
  await new Promise((announced, failed) => {
    const hold = () => {
      announced(revision);
      return new Promise((release) => setTimeout(release, DELIVERY_LIMIT_MS));
    };
    navigator.locks.request(ANNOUNCEMENT + revision, { mode: 'shared' }, hold).catch(failed);
  });
}

const acrossTabs: KeyValueStorage['lock'] = (task) =>
  navigator.locks.request('storage', async () => {
    const latest = await announcedRevision();
    if (latest > ownRevision) await arrivalOf(latest);
    try {
      return await task();
    } finally {
      // Full storage can refuse the revision, which must not undo a task that worked.
      await announce(Math.max(latest, storedRevision()) + 1).catch(() => {});
    }
  });

/** Plain HTTP has no Web Locks, and a page that is served that way must still save. */
export const lock: KeyValueStorage['lock'] = (task) =>
  isSecureContext ? acrossTabs(task) : task();
