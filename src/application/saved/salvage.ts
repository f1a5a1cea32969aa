import * as v from 'valibot';
import { isFields } from './json';

type Schema<Value> = v.GenericSchema<unknown, Value>;
export type SchemasFor<Value> = { [Name in keyof Value]-?: Schema<Value[Name]> };

/** An object in which a bad or missing field takes its value from `defaults`. */
export function withDefaults<Value extends object>(defaults: Value, schemas: SchemasFor<Value>) {
  const entries = Object.entries<Schema<unknown>>(schemas).map(([name, schema]) => [
    name,
    v.fallback(schema, () => defaults[name as keyof Value]),
  ]);
  return v.object(Object.fromEntries(entries)) as unknown as Schema<Value>;
}

function validOf<Item>(schema: Schema<Item>, value: unknown): Item[] {
  const result = v.safeParse(schema, value);
  return result.success ? [result.output] : [];
}

/** A list from which a bad item is left out. */
export const listOf = <Item>(item: Schema<Item>): Schema<Item[]> =>
  v.pipe(
    v.array(v.unknown()),
    v.transform((items) => items.flatMap((value) => validOf(item, value))),
  );

/** A record from which a bad item, or one under a bad key, is left out. */
export const recordOf = <Item>(
  key: Schema<string>,
  item: (key: string) => Schema<Item>,
): Schema<Record<string, Item>> =>
  v.pipe(
    v.custom<Record<string, unknown>>(isFields),
    v.transform((record) =>
      Object.fromEntries(
        Object.entries(record)
          .filter(([name]) => v.is(key, name))
          .flatMap(([name, value]) => validOf(item(name), value).map((valid) => [name, valid])),
      ),
    ),
  );
