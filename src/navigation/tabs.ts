import type { IconName } from '@/components/common/Icon';
import type { TabRoutes } from './routes';

export const TAB_ICONS = {
  Home: { chosen: 'home', idle: 'home-outline' },
  Recipes: { chosen: 'book', idle: 'book-outline' },
  Timers: { chosen: 'timer', idle: 'timer-outline' },
  Progress: { chosen: 'trophy', idle: 'trophy-outline' },
} as const satisfies Record<keyof TabRoutes, Record<string, IconName>>;
