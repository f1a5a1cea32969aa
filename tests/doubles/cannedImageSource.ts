import { pictureFileName } from '@/domain/pictures/catalogue';
import type { ImageSource } from '@/services/images/types';

export type CannedReply = 'file' | 'error' | 'hold';

interface HeldDownload {
  key: string;
  signal: AbortSignal;
  answer(reply: 'file' | 'error'): void;
}

export function cannedImageSource(files = new Set<string>()) {
  let opened = 0;
  const canned = {
    files,
    /** The keys asked for, in order. */
    requests: [] as string[],
    /** A held download waits for `answer`, even once it is cancelled. */
    held: [] as HeldDownload[],
    unreleased: new Set<string>(),
    /** Replace to make chosen downloads fail or wait. */
    replyTo: (_key: string): CannedReply => 'file',
  };

  const source: ImageSource = {
    async fetch(picture, signal) {
      const { key } = picture;
      canned.requests.push(key);
      let reply = canned.replyTo(key);
      if (reply === 'hold') {
        reply = await new Promise<CannedReply>((answer) =>
          canned.held.push({ key, signal, answer }),
        );
      }
      if (reply === 'error') throw new Error('Refused');
      files.add(pictureFileName(picture));
      return pictureFileName(picture);
    },
    async open(localPath) {
      if (!files.has(localPath)) return null;
      const uri = `canned:${++opened}/${localPath}`;
      canned.unreleased.add(uri);
      return { uri, release: () => void canned.unreleased.delete(uri) };
    },
    list: async () => [...files],
    remove: async (localPath) => void files.delete(localPath),
  };

  return Object.assign(canned, source);
}
