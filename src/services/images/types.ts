import type { RemotePicture } from '@/domain/pictures/catalogue';

export interface OpenPicture {
  uri: string;
  /** Frees what `uri` holds in memory. */
  release(): void;
}

/** A local path is a file's name within the pictures folder. Any call may reject. */
export interface ImageSource {
  /** Downloads a picture and gives its local path. Keeps nothing unless it is really the picture. */
  fetch(picture: RemotePicture, signal: AbortSignal): Promise<string>;
  /** Gives null when the file is not on the device. */
  open(localPath: string): Promise<OpenPicture | null>;
  /** Everything in the folder, including what a killed download left. */
  list(): Promise<string[]>;
  remove(localPath: string): Promise<void>;
}
