import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './types';

let holds = 0;

export const keepAwake: KeepAwake = () => {
  const tag = `screen-${++holds}`;
  // Android rejects both calls once its activity has gone, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => void deactivateKeepAwake(tag).catch(() => {});
};
