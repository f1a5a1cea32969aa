import type { PhotoStore } from './types';

const PREFIX = '/photos/';
const cache = () => caches.open('photos');

export const photoStore: PhotoStore = {
  keep: async (uri, name) => (await cache()).put(PREFIX + name, await responseFor(uri)),
  async open(name) {
    const response = await (await cache()).match(PREFIX + name);
    if (!response) return null;
    const uri = URL.createObjectURL(await response.blob());
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: async (name) => void (await (await cache()).delete(PREFIX + name)),
  names: async () =>
    (await (await cache()).keys()).map(({ url }) => new URL(url).pathname.slice(PREFIX.length)),
  // A temporary picture is a data URI here, which goes with its last reference.
  discard() {},
};

/** A fetched response would store its whole data URI as its address, beside the bytes. */
const responseFor = async (dataUri: string) => new Response(await (await fetch(dataUri)).blob());
