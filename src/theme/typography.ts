import { Platform, type TextStyle } from 'react-native';
import { fontUnits } from './textScale';

const inter = (weight: 400 | 500 | 600 | 700) =>
  Platform.OS === 'web' ? `Inter${weight}, system-ui, sans-serif` : `Inter${weight}`;

export const fonts = { regular: inter(400), bold: inter(700), icons: 'Icons' };

const font = (weight: Parameters<typeof inter>[0], size: number, line: number): TextStyle => ({
  fontFamily: inter(weight),
  fontSize: fontUnits(size),
  lineHeight: fontUnits(line),
});

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { ...font(700, 32, 40), ...tabular, letterSpacing: -0.6 },
  title: font(600, 22, 28),
  figure: { ...font(700, 20, 28), ...tabular },
  smallFigure: { ...font(700, 16, 20), ...tabular },
  body: font(400, 16, 24),
  label: font(600, 15, 20),
  caption: font(500, 13, 18),
  section: { ...font(600, 13, 18), letterSpacing: 0.8, textTransform: 'uppercase' },
  /** Like the system's own tab bars, this one keeps its size. */
  tab: { fontFamily: inter(600), fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
