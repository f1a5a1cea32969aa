import { pictureFileName } from '@/domain/pictures/catalogue';
import { cacheFolder } from '../files/cacheFolder';
import { pictureUrl } from './pictureUrl';
import type { ImageSource } from './types';
import { verifyPicture, verifySize } from './verifyPicture';

const { put, ...folder } = cacheFolder('pictures');

/** Counts what arrives, as Content-Length may be missing or be that of a compressed body. */
async function readPicture({ ok, status, body }: Response) {
  const reader = body?.getReader();
  try {
    if (!ok || !reader) throw new Error(`The asset service answered ${status}`);
    const chunks = [];
    let size = 0;
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      size += next.value.length;
      verifySize(size);
      chunks.push(next.value);
    }
    return new Blob(chunks, { type: 'image/webp' });
  } finally {
    // Hangs up on whatever is still to come.
    reader?.cancel().catch(() => {});
  }
}

export const imageSource: ImageSource = {
  ...folder,
  async fetch(picture, signal) {
    // The HTTP cache would hold a second copy, or answer a retry with the same wrong reply.
    const reply = await fetch(pictureUrl(picture, location.origin), { signal, cache: 'no-store' });
    const file = await readPicture(reply);
    await verifyPicture(picture, new Uint8Array(await file.arrayBuffer()));
    const localPath = pictureFileName(picture);
    await put(localPath, file);
    return localPath;
  },
};
