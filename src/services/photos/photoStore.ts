import { File } from 'expo-file-system';
import { deleteIfThere, documentFolder } from '../files/documentFolder';
import type { PhotoStore } from './types';

const { fileAt, create, ...folder } = documentFolder('photos');

export const photoStore: PhotoStore = {
  ...folder,
  async keep(uri, name) {
    create();
    await new File(uri).copy(fileAt(name), { overwrite: true });
  },
  discard: (uri) => deleteIfThere(new File(uri)),
};
