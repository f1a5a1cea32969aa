import { existsSync, mkdirSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const fromRoot = (...parts: string[]) => path.resolve(__dirname, '../..', ...parts);

export const BUNDLED_FOLDER = fromRoot('assets/pictures');
export const REMOTE_FOLDER = fromRoot('public/pictures');

export interface StoredPicture {
  key: string;
  /** Only remote pictures carry a hash in their name. */
  hash: string | undefined;
  file: string;
}

export function picturesIn(folder: string): StoredPicture[] {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names
    .flatMap((name) => {
      const [, key, hash] = /^([\w-]+)(?:\.([0-9a-f]{12}))?\.webp$/.exec(name) ?? [];
      return key ? [{ key, hash, file: path.join(folder, name) }] : [];
    })
    .sort((one, other) => (one.key < other.key ? -1 : 1));
}

export const storedPictures = () => [...picturesIn(BUNDLED_FOLDER), ...picturesIn(REMOTE_FOLDER)];

/** Writes through a temporary file, so that a reader never sees half of it. */
export function replaceFile(file: string, content: Buffer | string): void {
  mkdirSync(path.dirname(file), { recursive: true });
  const temporary = `${file}.${process.pid}.tmp`;
  writeFileSync(temporary, content);
  renameSync(temporary, file);
}
