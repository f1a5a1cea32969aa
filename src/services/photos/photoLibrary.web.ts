import { download } from '../files/download';
import type { PhotoLibrary } from './types';

export const photoLibrary: PhotoLibrary = {
  async save(uri) {
    download(uri, 'egg-dish.jpg');
    return 'downloaded';
  },
};
