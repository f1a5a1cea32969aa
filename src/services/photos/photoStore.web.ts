import { cacheFolder } from '../files/cacheFolder';
import type { PhotoStore } from './types';

const { put, ...folder } = cacheFolder('photos');

export const photoStore: PhotoStore = {
  ...folder,
  keep: async (dataUri, name) => put(name, await (await fetch(dataUri)).blob()),
  // A temporary picture is a data URI here, which goes with its last reference.
  discard() {},
};
