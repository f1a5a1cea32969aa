import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteIfThere } from '../files/documentFolder';
import type { BackupFiles } from './types';

const folder = () => new Directory(Paths.cache, 'backup');

async function clear() {
  if (folder().exists) folder().delete();
}

async function temporaryFile(name: string) {
  await clear();
  folder().create();
  return new File(folder(), name);
}

export const backupFiles: BackupFiles = {
  clear,

  // The file outlasts the sheet, because on Android the chosen app may read it later.
  async save(name, fill) {
    const file = await temporaryFile(name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    await fill(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    await shareAsync(file.uri, { mimeType: 'application/zip' });
    return 'shared';
  },

  // Any type can be picked, as mail and cloud apps label a zip in several ways.
  async pick() {
    const { result: picked } = await File.pickFileAsync({});
    if (!picked) return null;
    const file = await temporaryFile('picked.zip');
    // iOS gives the app a copy of its own. Android gives a stream, which may not be seekable.
    await (Platform.OS === 'ios' ? picked.move(file) : picked.copy(file));
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: handle.size ?? 0,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        deleteIfThere(file);
      },
    };
  },
};
