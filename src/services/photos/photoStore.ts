import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './types';

const folder = () => new Directory(Paths.document, 'photos');

function deleteIfThere(file: File) {
  if (file.exists) file.delete();
}

export const photoStore: PhotoStore = {
  async keep(uri, name) {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name), { overwrite: true });
  },
  async open(name) {
    const file = new File(folder(), name);
    return file.exists ? { uri: file.uri, release() {} } : null;
  },
  remove: async (name) => deleteIfThere(new File(folder(), name)),
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  discard: (uri) => deleteIfThere(new File(uri)),
};
