// Usage: npx tsx art/draw.ts [recipe id | picture key | yolk | icons | frames]...
import { drawFrames, drawIcons } from './pipeline/appAssets';
import { findPictures, isNamed } from './pipeline/catalogue';
import { renderWebp } from './pipeline/render';
import { removePictures, savePicture, writeManifests } from './pipeline/store';

async function draw(names: string[]): Promise<void> {
  const pictures = await findPictures(names);
  const keys = pictures.map(({ key }) => key);
  const unknown = names.filter(
    (name) => ![...keys, 'icons', 'frames'].some((key) => isNamed(key, [name])),
  );
  if (unknown.length > 0) throw new Error(`No scene is called ${unknown.join(', ')}`);

  try {
    for (const picture of pictures) {
      const content = await renderWebp(picture.part, picture.seed, picture.format);
      savePicture(picture, content);
      console.log(`${picture.key} ${(content.length / 1000).toFixed(1)} KB`);
    }
    removePictures(({ key }) => isNamed(key, names) && !keys.includes(key));
  } finally {
    writeManifests();
  }
  if (isNamed('icons', names)) await drawIcons();
  if (isNamed('frames', names)) await drawFrames();
}

void draw(process.argv.slice(2));
