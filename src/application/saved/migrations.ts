import { isFields } from './json';
import { add, type Migration } from './migrate';

const toFormat2: Migration = [
  add('logLength', ({ progress }) => (isFields(progress) ? progress.cookCount : undefined)),
  add('trash', () => []),
  add('resetTo', () => null),
  add('losses', () => []),
  add('recovered', () => []),
];

export const KITCHEN_MIGRATIONS: Migration[] = [toFormat2];
