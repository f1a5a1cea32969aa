import { expect, test } from 'vitest';
import { findRecipe, recipes } from '@/content/cookbook';
import { listLine } from '@/domain/scaling/listLine';
import { asText, recipeCopy } from '@/screens/recipe/recipeCopy';
import { pagesOf, read, SEA_LEVEL } from '../../../scripts/content/pages';
import { spaced } from './samples';

const linesOf = (id, servings, measures = 'metric', boil = SEA_LEVEL) =>
  asText(
    recipeCopy(findRecipe(id), { dishes: { [id]: { servings } }, settings: { measures }, boil }),
  )
    .split(/\n+/)
    .map(spaced);

/** The steps that a cook does who goes down the copy and obeys its headings. */
const follow = (lines) =>
  lines
    .join('\n')
    .split(/\n(?=Round \d+ of|In each of rounds|After the last round)/)
    .flatMap((passage) => {
      const [, first = 1, last = 1] = /^In each of rounds (\d+) to (\d+)/.exec(passage) ?? [];
      return Array(last - first + 1)
        .fill(passage.match(/^\d+\. .*/gm) ?? [])
        .flat();
    });

test.each(recipes.map(({ id }) => id))('a copy of %s cooks as its page does', (id) => {
  for (const page of pagesOf(findRecipe(id))) {
    const lines = linesOf(id, page.servings, page.measures);
    for (const text of [...page.ingredients.map(listLine), ...page.tools, read(page.finishTip)]) {
      expect(lines.join('\n')).toContain(spaced(text));
    }
    const done = follow(lines);
    expect(done).toHaveLength(page.stops.length);
    page.stops.forEach(({ order, detailed, compact }, index) => {
      const [inFull, inShort] = [detailed, compact].map((text) => `${order}. ${read(text)}`);
      expect([inFull, inShort]).toContain(done[index]);
      expect(done.slice(0, index + 1)).toContain(inFull);
    });
  }
});

test('like rounds are written once, and a smaller last round by itself', () => {
  const text = linesOf('french-toast', 7).join('\n');
  expect(text.match(/^(?:Round|In each|After the).*|\d+ g butter/gm).slice(2)).toEqual([
    'Round 1 of 4',
    '20 g butter',
    'In each of rounds 2 to 3',
    '20 g butter',
    'Round 4 of 4',
    '10 g butter',
    'After the last round',
  ]);
});

test('a copy of Boiled eggs has the times that the timer would give', () => {
  const text = linesOf('boiled-eggs', 2, 'metric', { ...SEA_LEVEL, altitudeMetres: 1000 }).join();
  expect(text).toMatch(/from the fridge: Runny .* Jammy 8:15, .* Fully set /);
});
