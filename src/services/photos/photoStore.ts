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
  read: async (name) => (fileAt(name).exists ? fileAt(name).bytes() : null),
  async write(name, bytes) {
    create();
    fileAt(name).write(bytes);
    // That call blocks, and a restore makes thousands: let alarms and taps in between them.
    await new Promise((resume) => setTimeout(resume));
  },
  discard: (uri) => deleteIfThere(new File(uri)),
};
