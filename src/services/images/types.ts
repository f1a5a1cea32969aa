import type { RemotePicture } from '@/domain/pictures/catalogue';
import type { PictureFolder } from '../files/types';

/** A local path is a file's name within the folder, which also lists what a killed download left. */
export interface ImageSource extends PictureFolder {
  /** Downloads a picture and gives its local path. Keeps nothing unless it is really the picture. */
  fetch(picture: RemotePicture, signal: AbortSignal): Promise<string>;
}
