import { isFields } from './json';
import { add, edit, type Migration } from './migrate';

const toFormat2: Migration = [
  add('logLength', ({ progress }) => (isFields(progress) ? progress.cookCount : undefined)),
  add('trash', () => []),
  add('resetTo', () => null),
  add('losses', () => []),
  add('recovered', () => []),
  add('drafts', () => ({})),
  add('boil.tasteSec', () => 0),
  add('timers.*.earlierSec', () => 0),
  add('timers.*.egg.tasteSec', () => 0),
  add('timers.*.egg.pot', () => 1),
  add('timers.*.egg.boiledAt', () => []),
  edit('lastBoil.altitudeMetres', () => undefined),
  add('recentPots', ({ lastBoil }) => (lastBoil ? [lastBoil] : [])),
  edit('lastBoil', () => undefined),
  add('recentTimers', () => []),
  add('eggToRate', () => null),
  add('timers.*.step.next', () => null),
  add('timers.*.step.cookAt', () => null),
  edit('dishes.*.ticked', (keys, { servings }) =>
    Array.isArray(keys) ? Object.fromEntries(keys.map((key) => [key, servings])) : keys,
  ),
  add('dishes.*.step', () => null),
  add('dishes.*.round', () => 1),
  add('dishes.*.timed', () => []),
  add('dishes.*.upNext', () => null),
];

export const KITCHEN_MIGRATIONS: Migration[] = [toFormat2];
