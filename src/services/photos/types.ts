export interface OpenPhoto {
  uri: string;
  release(): void;
}

/** The log's own photos, as files on the device. */
export interface PhotoStore {
  /** Copies a temporary picture into the store. */
  keep(uri: string, name: string): Promise<void>;
  open(name: string): Promise<OpenPhoto | null>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
  /** Deletes a temporary picture. */
  discard(uri: string): void;
}

export type LibraryOutcome = 'saved' | 'downloaded' | 'denied' | 'failed';

export interface PhotoLibrary {
  /** Asks for permission at first need. Never rejects. */
  save(uri: string): Promise<LibraryOutcome>;
}
