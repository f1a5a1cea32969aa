export interface PictureCatalogue {
  bundled: readonly string[];
  /** The content hash of each downloadable picture, by key. */
  remote: Readonly<Record<string, string>>;
}

export interface RemotePicture {
  key: string;
  /** The first hex digits of the file's SHA-256. */
  hash: string;
}

/** The same on the asset service and on the device. */
export const pictureFileName = ({ key, hash }: RemotePicture) => `${key}.${hash}.webp`;

const THUMBNAIL = '-thumb';

export const thumbnailKey = (imageKey: string) => imageKey + THUMBNAIL;

/** Thumbnails, then dishes, then steps: the order in which a cook meets them. */
export function downloadOrder({ bundled, remote }: PictureCatalogue): RemotePicture[] {
  const keys = new Set([...bundled, ...Object.keys(remote)]);
  const rank = (key: string) => (key.endsWith(THUMBNAIL) ? 0 : keys.has(thumbnailKey(key)) ? 1 : 2);
  return Object.entries(remote)
    .map(([key, hash]) => ({ key, hash }))
    .sort((a, b) => rank(a.key) - rank(b.key));
}
