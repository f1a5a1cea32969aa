import type { PhotoLibrary } from './types';

const WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  async save(uri) {
    try {
      const { Asset, requestPermissionsAsync } = await import('expo-media-library');
      if (!(await requestPermissionsAsync(WRITE_ONLY)).granted) return 'denied';
      await Asset.create(uri);
      return 'saved';
    } catch {
      return 'failed';
    }
  },
};
