import AsyncStorage from '@react-native-async-storage/async-storage';
import { lock } from './lock';
import { onClosing, onOutsideChange } from './pageEvents';
import type { KeyValueStorage } from './types';

export const storage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  lock,
  onOutsideChange,
  onClosing,
};
