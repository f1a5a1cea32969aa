export type Bytes = Uint8Array<ArrayBuffer>;

/** A stored picture that is ready to be shown, until it is released. */
export interface OpenPicture {
  uri: string;
  release(): void;
}

/** Pictures on the device, by file name. Any call may reject. */
export interface PictureFolder {
  /** Gives null when the file is not there. */
  open(file: string): Promise<OpenPicture | null>;
  list(): Promise<string[]>;
  remove(file: string): Promise<void>;
}
