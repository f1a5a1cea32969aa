import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'react-native';
import { bundledPictures } from '@/content/pictures/bundled';
import { pictureFileName } from '@/domain/pictures/catalogue';
import { deleteIfThere, documentFolder } from '../files/documentFolder';
import { pictureUrl } from './pictureUrl';
import type { ImageSource } from './types';
import { MAX_PICTURE_BYTES, verifyPicture, verifySize } from './verifyPicture';

const { fileAt, create, ...folder } = documentFolder('pictures');

/** A development build loads its bundled pictures from that server, and a release from its files. */
function devServer() {
  const [anyPicture] = Object.values(bundledPictures);
  return anyPicture
    ? /^https?:\/\/[^/]+/.exec(Image.resolveAssetSource(anyPicture).uri)?.[0]
    : undefined;
}

/** Hangs up as soon as the reply is known to be too large. */
async function download(url: string, target: File, signal: AbortSignal) {
  const tooLarge = new AbortController();
  let size = 0;
  try {
    return await File.downloadFileAsync(url, target, {
      signal: AbortSignal.any([signal, tooLarge.signal]),
      // Also called once at the end, with the file's size.
      onProgress({ bytesWritten, totalBytes }) {
        size = Math.max(bytesWritten, totalBytes);
        if (size > MAX_PICTURE_BYTES) tooLarge.abort();
      },
    });
  } finally {
    verifySize(size);
  }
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
      const part = await download(url, fileAt(partPath), signal);
      await verifyPicture(picture, await part.bytes());
      await part.move(fileAt(localPath), { overwrite: true });
      return localPath;
    } finally {
      deleteIfThere(fileAt(partPath));
    }
  },
};
