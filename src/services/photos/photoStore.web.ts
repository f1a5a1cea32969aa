import { cacheFolder } from '../files/cacheFolder';
import type { PhotoStore } from './types';

const { get, put, ...folder } = cacheFolder('photos');

export const photoStore: PhotoStore = {
  ...folder,
  keep: async (dataUri, name) => put(name, await (await fetch(dataUri)).blob()),
  async read(name) {
    const kept = await get(name);
    return kept ? new Uint8Array(await kept.arrayBuffer()) : null;
  },
  // Not as a Blob: those of a long restore would pile up in memory until they are collected.
  write: put,
  // A temporary picture is a data URI here, which goes with its last reference.
  discard() {},
};
