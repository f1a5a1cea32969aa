import type { TabRoutes } from '@/navigation/routes';
import type { IconName } from '../common/Icon';

export const TAB_ICONS = {
  Home: { active: 'home', inactive: 'home-outline' },
  Recipes: { active: 'book', inactive: 'book-outline' },
  Timers: { active: 'timer', inactive: 'timer-outline' },
  Progress: { active: 'trophy', inactive: 'trophy-outline' },
} as const satisfies Record<keyof TabRoutes, Record<string, IconName>>;
