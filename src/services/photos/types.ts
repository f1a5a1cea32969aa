import type { Bytes, PictureFolder } from '../files/types';

/** The log's own photos, as files on the device. */
export interface PhotoStore extends PictureFolder {
  /** Copies a temporary picture into the store. */
  keep(uri: string, name: string): Promise<void>;
  /** Gives null when the file is not there. */
  read(name: string): Promise<Bytes | null>;
  write(name: string, bytes: Bytes): Promise<void>;
  /** Deletes a temporary picture. */
  discard(uri: string): void;
}

export type LibraryOutcome = 'saved' | 'downloaded' | 'denied' | 'failed';

export interface PhotoLibrary {
  /** Asks for permission at first need. Never rejects. */
  save(uri: string): Promise<LibraryOutcome>;
}
