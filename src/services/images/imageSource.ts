import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { pictureFileName } from '@/domain/pictures/catalogue';
import { pictureUrl } from './pictureUrl';
import type { ImageSource } from './types';
import { verifyPicture } from './verifyPicture';

const FOLDER = 'pictures';

const fileAt = (localPath: string) => new File(Paths.document, FOLDER, localPath);

function createFolder() {
  const folder = new Directory(Paths.document, FOLDER);
  folder.create({ idempotent: true });
  return folder;
}

function deleteIfPresent(localPath: string) {
  const file = fileAt(localPath);
  if (file.exists) file.delete();
}

function devServer() {
  const host = Constants.expoConfig?.hostUri;
  return host && `http://${host}`;
}

export const imageSource: ImageSource = {
  async fetch(picture, signal) {
    const url = pictureUrl(picture, devServer());
    const localPath = pictureFileName(picture);
    // Android writes straight into the target, and a cancelled download may still be writing.
    const partPath = `${randomUUID()}.part`;
    createFolder();
    try {
      const part = await File.downloadFileAsync(url, fileAt(partPath), { signal });
      await verifyPicture(picture, await part.bytes());
      await part.move(fileAt(localPath), { overwrite: true });
      return localPath;
    } finally {
      deleteIfPresent(partPath);
    }
  },
  async open(localPath) {
    const file = fileAt(localPath);
    return file.exists ? { uri: file.uri, release() {} } : null;
  },
  list: async () =>
    createFolder()
      .list()
      .map(({ name }) => name),
  remove: async (localPath) => deleteIfPresent(localPath),
};
