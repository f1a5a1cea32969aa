import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { hero } from '../app/hero';
import { halvedEgg, type Part } from '../kit';
import { fromRoot } from './folders';
import { FORMATS, type Format } from './render';

export interface Picture {
  key: string;
  part: Part;
  /** A crop shares its dish's seed, so that it shows the same food. */
  seed: string;
  format: Format;
  bundled: boolean;
}

/** What a file in `art/scenes/<chapter>/` exports. */
interface RecipeScenes {
  dish: Part;
  steps: Part[];
}

const SCENES = fromRoot('art/scenes');

/** The dish that stands for each category. */
const CATEGORY_OF: Record<string, string> = {
  'fried-eggs': 'basics',
  'french-toast': 'breakfast',
  shakshuka: 'mains',
  'egg-drop-soup': 'soups',
  'deviled-eggs': 'snacks',
  'creme-caramel': 'sweets',
};

const APP_PICTURES: Picture[] = [
  { key: 'hero', part: hero, seed: 'hero', format: FORMATS.hero, bundled: true },
  ...([0, 1, 2, 3, 4, 5, 6, 7] as const).map((doneness) => ({
    key: `yolk-${doneness}`,
    part: halvedEgg(doneness),
    seed: 'yolk',
    format: FORMATS.yolk,
    bundled: true,
  })),
];

function isBundled(id: string): boolean {
  const file = fromRoot('src/content/recipes', `${id}.json`);
  if (!existsSync(file)) return false;
  const recipe: { bundledImage?: boolean } = JSON.parse(readFileSync(file, 'utf8'));
  return recipe.bundledImage === true;
}

async function recipePictures(id: string, file: string): Promise<Picture[]> {
  const { dish, steps }: RecipeScenes = await import(pathToFileURL(file).href);
  const bundled = isBundled(id);
  const crop = { part: dish, seed: id, format: FORMATS.thumb };
  const category = CATEGORY_OF[id];
  return [
    { key: id, part: dish, seed: id, format: FORMATS.dish, bundled },
    { ...crop, key: `${id}-thumb`, bundled },
    ...(category
      ? [{ ...crop, key: `category-${category}`, format: FORMATS.category, bundled: true }]
      : []),
    ...steps.map((part, index) => {
      const key = `${id}-${index + 1}`;
      return { key, part, seed: key, format: FORMATS.step, bundled };
    }),
  ];
}

/** The recipe id or family that a key belongs to: `shakshuka-2` gives `shakshuka`. */
const familyOf = (key: string) => key.replace(/-(\d+|thumb)$/, '');

/** Whether any of the names, each a key or a family, asks for this key. No names ask for all. */
export const isNamed = (key: string, names: string[]) =>
  names.length === 0 || names.includes(key) || names.includes(familyOf(key));

/** Loads only the scene files that the names need, so a broken scene stops no other. */
export async function findPictures(names: string[]): Promise<Picture[]> {
  const families = names.map(familyOf);
  const recipes = readdirSync(SCENES, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .sort()
    .map((file) => ({ id: path.basename(file, '.ts'), file: path.join(SCENES, file) }))
    .filter(({ id }) => isNamed(id, families) || names.includes(`category-${CATEGORY_OF[id]}`));
  const drawn = await Promise.all(recipes.map(({ id, file }) => recipePictures(id, file)));
  return [...APP_PICTURES, ...drawn.flat()].filter(
    ({ key, seed }) => isNamed(key, names) || names.includes(seed),
  );
}
