import { pictureFileName, type RemotePicture } from '@/domain/pictures/catalogue';

export function pictureUrl(picture: RemotePicture, defaultBase: string | undefined): string {
  const base = process.env.EXPO_PUBLIC_ASSET_URL?.trim() || defaultBase;
  if (!base) throw new Error('EXPO_PUBLIC_ASSET_URL was not set for this build');
  return `${base.replace(/\/+$/, '')}/pictures/${pictureFileName(picture)}`;
}
