import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { pictureFileName } from '@/domain/pictures/catalogue';
import { deleteIfThere, documentFolder } from '../files/documentFolder';
import { pictureUrl } from './pictureUrl';
import type { ImageSource } from './types';
import { verifyPicture } from './verifyPicture';

const { fileAt, create, ...folder } = documentFolder('pictures');

function devServer() {
  const host = Constants.expoConfig?.hostUri;
  return host && `http://${host}`;
}

export const imageSource: ImageSource = {
  ...folder,
  async fetch(picture, signal) {
    const url = pictureUrl(picture, devServer());
    const localPath = pictureFileName(picture);
    // Android writes straight into the target, and a cancelled download may still be writing.
    const partPath = `${randomUUID()}.part`;
    create();
    try {
      const part = await File.downloadFileAsync(url, fileAt(partPath), { signal });
      await verifyPicture(picture, await part.bytes());
      await part.move(fileAt(localPath), { overwrite: true });
      return localPath;
    } finally {
      deleteIfThere(fileAt(partPath));
    }
  },
};
