import type { Badge } from '@/domain/progress/badges';
import rows from './badges.json';

export const badges = rows as Badge[];
