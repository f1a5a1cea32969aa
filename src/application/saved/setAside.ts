import type { AppServices } from '@/services/types';

/** `salvaged/` marks a copy whose readable part is in use, and so must not be brought back again. */
const COPY_KEY = /^set-aside\/(salvaged\/)?(\d+)\/(.+)$/;

export interface Copy {
  key: string;
  originalKey: string;
  isSalvaged: boolean;
}

/** Newest first. */
export const copiesAmong = (keys: readonly string[]): Copy[] =>
  keys
    .flatMap((key) => {
      const [, salvaged, time, originalKey] = COPY_KEY.exec(key) ?? [];
      return originalKey ? { key, originalKey, isSalvaged: !!salvaged, time: Number(time) } : [];
    })
    .sort((a, b) => b.time - a.time);

/** Keeps a damaged entry exactly as it was. A second attempt makes no second copy. */
export async function setAside(
  { storage, clock }: AppServices,
  originalKey: string,
  text: string,
  isSalvaged: boolean,
) {
  const keys = await storage.keys();
  for (const copy of copiesAmong(keys)) {
    const isAlike = copy.originalKey === originalKey && copy.isSalvaged === isSalvaged;
    if (isAlike && (await storage.get(copy.key)) === text) return;
  }
  const keyAt = (time: number) =>
    `set-aside/${isSalvaged ? 'salvaged/' : ''}${time}/${originalKey}`;
  let time = clock.now();
  while (keys.includes(keyAt(time))) time++;
  await storage.set(keyAt(time), text);
}
