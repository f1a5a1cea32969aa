// Cuts Inter and Ionicons down to the glyphs in use. To add an icon, list it in icons.json first.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import icons from '@/theme/icons.json';

const VECTOR_ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];
/** For the phones and for the browser. */
const FORMATS = { ttf: 'sfnt', woff2: 'woff2' };

const range = (from: number, to: number) =>
  String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, index) => from + index));

/** Other scripts, in a label or a note, fall back to the system's font. */
const LATIN = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}ıŒœ‘’“”–—…›−⅛⅓⅔`;

async function cut(source: string, text: string, name: string) {
  for (const [extension, targetFormat] of Object.entries(FORMATS)) {
    const options = { targetFormat, keepFeatures: ['kern', 'tnum'], noHinting: true };
    const font = await subsetFont(readFileSync(source), text, options);
    writeFileSync(`assets/fonts/${name}.${extension}`, font);
  }
}

async function makeFonts() {
  mkdirSync('assets/fonts', { recursive: true });
  for (const weight of WEIGHTS) {
    const source = `node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
    await cut(source, LATIN, `inter-${weight.slice(0, 3)}`);
  }
  const all = JSON.parse(readFileSync(`${VECTOR_ICONS}/glyphmaps/Ionicons.json`, 'utf8'));
  const used = Object.fromEntries<number>(Object.keys(icons).map((name) => [name, all[name]]));
  const glyphs = String.fromCodePoint(...Object.values(used));
  await cut(`${VECTOR_ICONS}/Fonts/Ionicons.ttf`, glyphs, 'icons');
  writeFileSync('src/theme/icons.json', `${JSON.stringify(used, null, 2)}\n`);
}

void makeFonts();
