import { pictureFileName } from '@/domain/pictures/catalogue';
import { pictureUrl } from './pictureUrl';
import type { ImageSource } from './types';
import { verifyPicture } from './verifyPicture';

const FOLDER = '/pictures/';

const openCache = () => caches.open('pictures');

export const imageSource: ImageSource = {
  async fetch(picture, signal) {
    // The HTTP cache would hold a second copy, or answer a retry with the same wrong reply.
    const reply = await fetch(pictureUrl(picture, location.origin), { signal, cache: 'no-store' });
    const bytes = new Uint8Array(await reply.arrayBuffer());
    if (!reply.ok) throw new Error(`The asset service answered ${reply.status}`);
    await verifyPicture(picture, bytes);
    const localPath = pictureFileName(picture);
    const cache = await openCache();
    await cache.put(
      FOLDER + localPath,
      new Response(bytes, { headers: { 'Content-Type': 'image/webp' } }),
    );
    return localPath;
  },
  async open(localPath) {
    const cache = await openCache();
    const kept = await cache.match(FOLDER + localPath);
    if (!kept) return null;
    const uri = URL.createObjectURL(await kept.blob());
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  async list() {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(FOLDER.length));
  },
  async remove(localPath) {
    const cache = await openCache();
    await cache.delete(FOLDER + localPath);
  },
};
