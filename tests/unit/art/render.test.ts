import { describe, expect, it } from 'vitest';
import * as k from '../../../art/kit';
import { FORMATS, renderWebp } from '../../../art/pipeline/render';

const scene = k.group(k.table('sage'), k.pan(k.friedEgg(), k.pepper()));
const render = async (part: k.Part, seed: string) =>
  (await renderWebp(part, seed, FORMATS.thumb)).toString('base64');

describe('rendering a scene', () => {
  it('gives the same bytes for the same seed and others for another', async () => {
    const first = await render(scene, 'one');
    expect(await render(scene, 'one')).toBe(first);
    expect(await render(scene, 'two')).not.toBe(first);
  });

  it('draws a part with a seed of its own alike in every picture', async () => {
    const fixed = k.friedEgg().seed('same egg');
    expect(await render(fixed, 'one')).toBe(await render(fixed, 'two'));
  });
});
