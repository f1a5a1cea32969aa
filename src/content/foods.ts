import type { Food } from '@/domain/food';
import rows from './foods.json';

/** By id. The content check vouches for the type. */
export const foods = rows as Record<string, Food>;
