import { isFields, type Fields } from './json';

/** Sees stored data before it is validated, so any value may be missing or of the wrong type. */
type Edit = (value: unknown, parent: Fields) => unknown;
type Step = (stored: Fields) => Fields;

/** The steps from one version to the next, in order. */
export type Migration = Step[];

function editAt(value: unknown, [name, ...rest]: string[], change: Edit, parent: Fields): unknown {
  if (name === undefined) return change(value, parent);
  if (name === '*' && Array.isArray(value)) {
    return value.map((item) => editAt(item, rest, change, parent));
  }
  if (!isFields(value)) return value;
  const names = name === '*' ? Object.keys(value) : [name];
  const edited = names.map((key) => [key, editAt(value[key], rest, change, value)]);
  const fields = Object.entries({ ...value, ...Object.fromEntries(edited) });
  return Object.fromEntries(fields.filter(([, field]) => field !== undefined));
}

/**
 * Replaces the value at a path such as `timers.*.step`, where `*` is every item of a list or record.
 * Returning `undefined` removes the field. A path through damaged data is skipped.
 */
export const edit =
  (path: string, change: Edit): Step =>
  (stored) =>
    editAt(stored, path.split('.'), change, stored) as Fields;

/** Adds a field, whose value may be worked out from the object that gets it. */
export const add = (path: string, valueFor: (parent: Fields) => unknown) =>
  edit(path, (value, parent) => (value === undefined ? valueFor(parent) : value));

export const drop = (path: string) => edit(path, () => undefined);

/** The objects in what should be a list. */
export const fieldsIn = (list: unknown) => (Array.isArray(list) ? list.filter(isFields) : []);

export const migrate = (stored: Fields, migrations: Migration[]) =>
  migrations.flat().reduce((fields, step) => step(fields), stored);
