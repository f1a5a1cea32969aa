// Checks recipe files and prints them as a cook would read them.
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { recipes } from '@/content/cookbook';
import { SERVING_COUNTS } from '@/domain/recipe';
import { writeAmountRefs, writeIndex } from './content/derived';
import { pageOf } from './content/pages';
import { printPage } from './content/printPage';
import { recipeFaults } from './content/recipeFaults';
import { readRecipeFile, recipeIds } from './content/recipeFiles';
import { recipeSchema } from './content/schema';

const flag = { type: 'boolean' } as const;
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { servings: { type: 'string' }, us: flag, compact: flag, write: flag },
});
const counts = values.servings?.split(',').map(Number) ?? [];

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

function proof(id: string) {
  const parsed = v.safeParse(recipeSchema, readRecipeFile(id));
  if (parsed.success && values.write) writeAmountRefs(parsed.output);
  const faults = recipeFaults(id, readRecipeFile(id));
  // A text with a broken reference cannot be printed, but any other fault is best seen in place.
  if (parsed.success && !faults.some((fault) => fault.endsWith('does not resolve'))) {
    for (const servings of counts) {
      const page = pageOf(parsed.output, servings, values.us ? 'us' : 'metric');
      console.log(printPage(parsed.output.title, page, values.compact ? 'compact' : 'detailed'));
    }
  }
  faults.forEach(fail);
}

const unknown = positionals.find((id) => !recipeIds().includes(id));
if (unknown) fail(`There is no recipe "${unknown}".`);
else if (counts.some((count) => !SERVING_COUNTS.includes(count))) {
  fail('--servings takes counts from 1 to 8, as in 1,3,8.');
} else {
  if (values.write) writeIndex(recipes);
  (positionals.length ? positionals : recipeIds()).forEach(proof);
}
