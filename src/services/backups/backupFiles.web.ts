import { cacheFolder } from '../files/cacheFolder';
import { download } from '../files/download';
import type { BackupFiles } from './types';

const FOLDER = 'backup';
/** Time for a browser that first asks where to save. */
const DOWNLOAD_LIMIT_MS = 5 * 60_000;

async function clear() {
  if ('caches' in globalThis) await caches.delete(FOLDER);
}

const chooseFile = () =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    document.body.appendChild(input).click();
  });

export const backupFiles: BackupFiles = {
  clear,

  // The Cache API streams to disk, where a Blob would be built up in memory.
  async save(name, fill) {
    const { put, get } = cacheFolder(FOLDER);
    const { readable, writable } = new TransformStream();
    const writer = writable.getWriter();
    const filling = fill((bytes) => writer.write(bytes)).finally(() => writer.close());
    await Promise.all([put(name, readable), filling]);
    const url = URL.createObjectURL(await (await get(name))!.blob());
    download(url, name);
    setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_LIMIT_MS);
    // The Blob keeps its content until then.
    await clear();
    return 'downloaded';
  },

  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },
};
