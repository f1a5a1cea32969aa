import { dequal } from 'dequal/lite';
import { safeParse, type GenericSchema } from 'valibot';
import { parseFields, type Fields } from './json';
import { migrate, type Migration } from './migrate';

/** A kind of stored entry. Its version is one more than the number of its migrations. */
export interface Format<Content> {
  migrations: Migration[];
  schema: GenericSchema<unknown, Content>;
}

export interface Decoded<Content> {
  content: Content;
  /** What was stored, after migration and before validation. */
  stored: Fields;
  /** The top-level fields that could not be taken as they were. */
  damaged: string[];
}

export class NewerFormatError extends Error {}

const versionOf = ({ migrations }: Format<unknown>) => migrations.length + 1;

export const encode = <Content>(format: Format<Content>, content: Content) =>
  JSON.stringify({ version: versionOf(format), ...content });

function decodeAs<Content extends object>(
  { migrations, schema }: Format<Content>,
  original: Fields,
  version: number,
): Decoded<Content> | null {
  const stored = migrate(original, migrations.slice(version - 1));
  const result = safeParse(schema, stored);
  if (!result.success) return null;
  const damaged = Object.entries(result.output)
    .filter(([name, value]) => !dequal(stored[name], value))
    .map(([name]) => name);
  return { content: result.output, stored, damaged };
}

/** Gives whatever can be read, or null if nothing can. Throws for an entry of a newer release. */
export function decode<Content extends object>(format: Format<Content>, text: string) {
  const original = parseFields(text);
  if (!original) return null;
  const { version } = original;
  const latest = versionOf(format);
  if (typeof version === 'number' && version > latest) throw new NewerFormatError();

  const versions = Array.from({ length: latest }, (_, index) => latest - index);
  // If the version itself is damaged, the one that fits best is taken.
  const candidates = versions.includes(version as number) ? [version as number] : versions;
  const [best = null] = candidates
    .flatMap((candidate) => decodeAs(format, original, candidate) ?? [])
    .sort((a, b) => a.damaged.length - b.damaged.length);
  return best;
}
