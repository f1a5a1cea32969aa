import type { Bytes } from '../files/types';

export type WriteBytes = (bytes: Bytes) => Promise<void>;

export interface PickedFile {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  close(): void;
}

/** How a backup leaves and enters the app. Neither way holds the whole file in memory. */
export interface BackupFiles {
  /** Hands what `fill` writes to the share sheet or the downloads. */
  save(name: string, fill: (write: WriteBytes) => Promise<void>): Promise<'shared' | 'downloaded'>;
  /** Null if the cook cancels. */
  pick(): Promise<PickedFile | null>;
  /** Deletes the app's own temporary copy of a backup. */
  clear(): Promise<void>;
}
