import { liquid } from '../foods/liquids';
import { heap } from '../foods/pieces';
import { rawEgg } from '../foods/rawEggs';
import { bowl, mug, smallBowl } from './crockery';
import type { Tone } from './tones';

/** A small bowl of salt, sugar or spice. */
export const pinchBowl = (tone: Tone, colour = '#ffffff') => smallBowl(tone, heap(colour, 165));

export const eggInCup = () => bowl('white', rawEgg().size(1.9)).size(0.36);

export const coffee = () => mug('white', liquid('#5a2f14'));
