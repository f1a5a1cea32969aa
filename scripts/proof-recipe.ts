// Checks recipe files and prints them as a cook would read them.
import { parseArgs } from 'node:util';
import { listLine } from '@/domain/scaling/ingredientLine';
import { scaleRecipe } from '@/domain/scaling/scaleRecipe';
import { plainText } from '@/domain/scaling/template';
import { readRecipeFile, recipeFaults, recipeIds } from './content/recipeFaults';
import { recipeSchema } from './content/schema';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { servings: { type: 'string' }, us: { type: 'boolean' }, compact: { type: 'boolean' } },
});

for (const id of positionals.length ? positionals : recipeIds()) {
  const content = readRecipeFile(id);
  const faults = recipeFaults(id, content);
  if (faults.length) {
    console.error(faults.join('\n'));
    process.exitCode = 1;
    continue;
  }
  const recipe = recipeSchema.parse(content);
  for (const servings of values.servings?.split(',').map(Number) ?? []) {
    const scaled = scaleRecipe(recipe, servings, values.us ? 'us' : 'metric');
    console.log(`\n# ${recipe.title} for ${servings}`);
    console.log(scaled.ingredients.map(listLine).join(' | '));
    console.log(`Tools: ${scaled.tools.join(' | ')}`);
    for (const { step, detailed, compact } of scaled.steps) {
      console.log(`${step.order}. ${plainText(values.compact ? compact : detailed)}`);
    }
    console.log(`Tip: ${plainText(scaled.finishTip)}`);
  }
}
