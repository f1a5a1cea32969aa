// Usage: npx tsx art/contactSheet.ts <out.png> [recipe id | picture key]...
import sharp from 'sharp';
import { isNamed } from './pipeline/catalogue';
import { storedPictures, type StoredPicture } from './pipeline/folders';

const CELL = { width: 400, height: 300 };
const LABEL_HEIGHT = 24;
const COLUMNS = 5;
const background = '#f8f2ea';

async function cell({ key, file }: StoredPicture, index: number) {
  const left = (index % COLUMNS) * CELL.width;
  const top = Math.floor(index / COLUMNS) * (CELL.height + LABEL_HEIGHT);
  const picture = await sharp(file)
    .resize({ ...CELL, fit: 'contain', background })
    .png()
    .toBuffer();
  const label = `<svg width="${CELL.width}" height="${LABEL_HEIGHT}"><text x="6" y="17" font-family="sans-serif" font-size="16">${key}</text></svg>`;
  return [
    { input: picture, left, top },
    { input: Buffer.from(label), left, top: top + CELL.height },
  ];
}

/** Shows the pictures as they were last drawn. Thumbnails appear only when named by key. */
async function makeSheet([output, ...names]: string[]): Promise<void> {
  if (!output) throw new Error('Name the PNG file to write');
  const pictures = storedPictures().filter(
    ({ key }) => isNamed(key, names) && (!key.endsWith('-thumb') || names.includes(key)),
  );
  if (pictures.length === 0) throw new Error('None of those pictures has been drawn');
  const width = COLUMNS * CELL.width;
  const height = Math.ceil(pictures.length / COLUMNS) * (CELL.height + LABEL_HEIGHT);
  await sharp({ create: { width, height, channels: 3, background } })
    .composite((await Promise.all(pictures.map(cell))).flat())
    .toFile(output);
}

void makeSheet(process.argv.slice(2));
