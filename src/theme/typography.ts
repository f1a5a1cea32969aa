import { Platform, type TextStyle } from 'react-native';
import { fontUnits } from './textScale';

const inter = (weight: 400 | 500 | 600 | 700) =>
  Platform.OS === 'web' ? `Inter${weight}, system-ui, sans-serif` : `Inter${weight}`;

export const fonts = { regular: inter(400), bold: inter(700), icons: 'Icons' };

type Weight = Parameters<typeof inter>[0];

const fixedFont = (weight: Weight, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: inter(weight),
  fontSize,
  lineHeight,
  // Lets a long word break instead of pushing its row off the screen.
  minWidth: 0,
  maxWidth: '100%',
});

const font = (weight: Weight, size: number, line: number) =>
  fixedFont(weight, fontUnits(size), fontUnits(line));

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  countdown: { ...fixedFont(700, 44, 50), ...tabular, letterSpacing: -1 },
  display: { ...fixedFont(700, 32, 40), ...tabular, letterSpacing: -0.6 },
  title: font(600, 22, 28),
  bar: fixedFont(600, 20, 24),
  barLabel: { ...fixedFont(600, 15, 20), ...tabular },
  figure: { ...font(700, 20, 24), ...tabular },
  largeBody: font(400, 22, 30),
  mediumBody: font(400, 19, 26),
  body: font(400, 16, 24),
  largeLabel: font(600, 18, 24),
  label: font(600, 15, 20),
  caption: font(500, 13, 18),
  section: { ...font(600, 13, 18), letterSpacing: 0.8, textTransform: 'uppercase' },
  tab: fixedFont(600, 12, 16),
} satisfies Record<string, TextStyle>;

/** Display text is twice the body's size already, and bars keep their size as the system's do. */
export const FIXED_SIZE: (keyof typeof typography)[] = [
  'countdown',
  'display',
  'bar',
  'barLabel',
  'tab',
];
