import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { RemotePicture } from '@/domain/pictures/catalogue';

/** Some twenty times the largest picture. */
export const MAX_PICTURE_BYTES = 1_000_000;

export function verifySize(bytes: number) {
  if (bytes > MAX_PICTURE_BYTES) throw new Error(`The reply is over ${MAX_PICTURE_BYTES / 1e6} MB`);
}

/** A status of 200 proves nothing: a Wi-Fi login page and a host's index.html have one too. */
export async function verifyPicture({ hash }: RemotePicture, bytes: Uint8Array<ArrayBuffer>) {
  const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  const hex = Array.from(sum, (byte) => byte.toString(16).padStart(2, '0')).join('');
  if (!hex.startsWith(hash)) throw new Error('The reply is not the picture');
}
