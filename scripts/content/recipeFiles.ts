import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'src/content/recipes';

export const recipeIds = () => readdirSync(FOLDER).map((file) => file.replace(/\.json$/, ''));

export const recipePath = (id: string) => `${FOLDER}/${id}.json`;

export const readRecipeFile = (id: string): unknown =>
  JSON.parse(readFileSync(recipePath(id), 'utf8'));
