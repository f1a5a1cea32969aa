import { Share } from 'react-native';
import type { Device } from './types';

export const share: Device['share'] = async (message) => {
  await Share.share({ message });
  return 'shared';
};
