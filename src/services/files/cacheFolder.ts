import type { OpenPicture } from './types';

/** An image that was taken off the screen while still loading would report a missing file. */
const RELEASE_DELAY_MS = 5000;

/** A browser's stand-in for a folder of pictures, in the Cache API. */
export function cacheFolder(name: string) {
  const prefix = `/${name}/`;
  const openCache = () => caches.open(name);
  const get = async (file: string) => (await openCache()).match(prefix + file);
  return {
    get,
    put: async (file: string, content: BodyInit) =>
      (await openCache()).put(prefix + file, new Response(content)),

    async open(file: string): Promise<OpenPicture | null> {
      const kept = await get(file);
      if (!kept) return null;
      const uri = URL.createObjectURL(await kept.blob());
      return {
        uri,
        release: () => void setTimeout(() => URL.revokeObjectURL(uri), RELEASE_DELAY_MS),
      };
    },

    async list() {
      // Plain HTTP has no Cache API, and so no files.
      const requests = 'caches' in globalThis ? await (await openCache()).keys() : [];
      return requests.map(({ url }) => new URL(url).pathname.slice(prefix.length));
    },

    remove: async (file: string) => void (await (await openCache()).delete(prefix + file)),
  };
}
