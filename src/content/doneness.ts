import type { Doneness } from '@/domain/boil/boilTime';
import rows from './doneness.json';

export const donenessLevels: Doneness[] = rows;

export const findDoneness = (level: number) => donenessLevels[level - 1];
