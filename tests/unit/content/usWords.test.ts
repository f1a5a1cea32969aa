import { expect, test } from 'vitest';
import { badges } from '@/content/badges';
import { donenessLevels } from '@/content/doneness';
import frames from '@/content/frames.json';
import { inUsWords } from '@/content/scaleRecipe';
import { en } from '@/i18n/en';
import { BRITISH } from '../../../scripts/content/wordFaults';

const stringsOf = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node ?? {}).flatMap(([key, child]) =>
        // A US cook sees only the other of such a pair.
        key === 'metric' && 'us' in node ? [] : stringsOf(child, `${path}/${key}`),
      );

test('the interface words everything alike in both systems, or has a `metric` and a `us` string', () => {
  const british = stringsOf({ en, badges, donenessLevels, frames }).filter(
    ([, text]) =>
      inUsWords(text) !== text ||
      BRITISH.test(text.replace(/\d\sml/, '')) ||
      /\b(?:un)?tick/i.test(text),
  );
  expect(british).toEqual([]);
});
