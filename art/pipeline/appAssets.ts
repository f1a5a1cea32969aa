import { FRAMES } from '../app/frames';
import { ICONS } from '../app/icons';
import { fromRoot, replaceFile } from './folders';
import { FORMATS, rasterise, renderWebp } from './render';

export async function drawIcons(): Promise<void> {
  for (const { file, part, size, view, opaque } of ICONS) {
    const image = await rasterise(part, 'icon', { width: size, height: size, view });
    // The App Store refuses an icon with an alpha channel, even a full one.
    const png = (opaque ? image.removeAlpha() : image).png({ palette: true, dither: 1 });
    replaceFile(fromRoot(file), await png.toBuffer());
  }
}

export async function drawFrames(): Promise<void> {
  for (const [name, part] of Object.entries(FRAMES)) {
    replaceFile(
      fromRoot('assets/frames', `${name}.webp`),
      await renderWebp(part, name, FORMATS.frame),
    );
  }
}
