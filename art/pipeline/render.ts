import sharp, { type Sharp } from 'sharp';
import { toSvg, type Part } from '../kit';

export const MAX_BYTES = 50_000;

export interface Format {
  width: number;
  height: number;
  /** How many of the scene's units the picture's width shows. */
  view: number;
  /** Quality steps down until the file is this small. */
  budget: number;
}

export const FORMATS = {
  dish: { width: 960, height: 720, view: 960, budget: 42_000 },
  step: { width: 800, height: 600, view: 960, budget: 22_000 },
  thumb: { width: 192, height: 192, view: 600, budget: 7_000 },
  /** Drawn at 48 points, on the first screen. */
  category: { width: 144, height: 144, view: 600, budget: 4_200 },
  /** No taller than the card on Home shows it. */
  hero: { width: 960, height: 440, view: 960, budget: 28_000 },
  yolk: { width: 320, height: 320, view: 184, budget: 10_000 },
  frame: { width: 1080, height: 1080, view: 1080, budget: MAX_BYTES },
} satisfies Record<string, Format>;

/** Filters treat the canvas's edge as a part's edge, so a margin is drawn and cut off. */
const BLEED = 32;
const BEST_QUALITY = 86;
const WORST_QUALITY = 30;
const QUALITY_STEP = 7;

/** Draws at no less than a pixel to a unit, since textures need that, and then scales down. */
export async function rasterise(
  part: Part,
  seed: string,
  { width, height, view }: Omit<Format, 'budget'>,
): Promise<Sharp> {
  const density = Math.max(width, view) / width;
  const shown = { width: Math.round(width * density), height: Math.round(height * density) };
  const svg = toSvg(
    part,
    seed,
    shown.width + 2 * BLEED,
    shown.height + 2 * BLEED,
    shown.width / view,
  );
  // Resizing in the same pipeline would make sharp draw the SVG at the smaller size.
  const pixels = await sharp(Buffer.from(svg))
    .extract({ left: BLEED, top: BLEED, ...shown })
    .raw()
    .toBuffer();
  return sharp(pixels, { raw: { ...shown, channels: 4 } }).resize(width, height);
}

export async function renderWebp(part: Part, seed: string, format: Format): Promise<Buffer> {
  const image = await rasterise(part, seed, format);
  for (let quality = BEST_QUALITY; ; quality -= QUALITY_STEP) {
    const file = await image
      .clone()
      .webp({ quality, alphaQuality: quality, smartSubsample: true })
      .toBuffer();
    if (file.length <= (quality > WORST_QUALITY ? format.budget : MAX_BYTES)) return file;
    if (quality <= WORST_QUALITY)
      throw new Error(`${seed} has too much detail for ${MAX_BYTES} bytes`);
  }
}
