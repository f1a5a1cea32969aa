import type { Frame } from '@/domain/cookLog';
import rows from './frames.json';

export const frames = rows as [Frame, ...Frame[]];

export const overlayAssets: Record<string, number> = {
  'sunny.webp': require('../../assets/frames/sunny.webp'),
  'herbs.webp': require('../../assets/frames/herbs.webp'),
  'gingham.webp': require('../../assets/frames/gingham.webp'),
  'nest.webp': require('../../assets/frames/nest.webp'),
};
