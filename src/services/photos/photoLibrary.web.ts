import type { PhotoLibrary } from './types';

export const photoLibrary: PhotoLibrary = {
  async save(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'egg-dish.jpg' }).click();
    return 'downloaded';
  },
};
