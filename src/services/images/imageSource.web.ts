import { pictureFileName } from '@/domain/pictures/catalogue';
import { cacheFolder } from '../files/cacheFolder';
import { pictureUrl } from './pictureUrl';
import type { ImageSource } from './types';
import { verifyPicture } from './verifyPicture';

const { put, ...folder } = cacheFolder('pictures');

export const imageSource: ImageSource = {
  ...folder,
  async fetch(picture, signal) {
    // The HTTP cache would hold a second copy, or answer a retry with the same wrong reply.
    const reply = await fetch(pictureUrl(picture, location.origin), { signal, cache: 'no-store' });
    const bytes = new Uint8Array(await reply.arrayBuffer());
    if (!reply.ok) throw new Error(`The asset service answered ${reply.status}`);
    await verifyPicture(picture, bytes);
    const localPath = pictureFileName(picture);
    await put(localPath, new Blob([bytes], { type: 'image/webp' }));
    return localPath;
  },
};
