/** What is drawn on. */
const lightSurfaces = {
  background: '#E2D6C7',
  card: '#F8F2EA',
  bar: '#EFE6DA',
  frostedBar: 'rgba(244, 236, 227, 0.92)',
  sheet: '#F4ECE3',
  scrim: 'rgba(30, 19, 14, 0.55)',
  border: '#D5C7B6',
  /** The edge of something to type in or tap, at 3:1 on a card. */
  outline: '#8A6C55',
  track: '#D5C7B6',
  trackOnHero: 'rgba(244, 236, 227, 0.2)',
  heroTop: '#6B3F22',
  heroBottom: '#432617',
  primary: '#6B3F22',
  danger: '#6B2B22',
  toast: '#432617',
  accent: '#F5A524',
  accentTint: '#FBE0AC',
  buttonOnAccent: '#432617',
  locked: '#DDDAD6',
};

/** What text and icons are drawn in. */
const lightText = {
  text: '#1E130E',
  textSecondary: '#5C4636',
  textAction: '#6B3F22',
  textDanger: '#6B2B22',
  textLocked: '#66625E',
  /** On the primary, danger, hero and toast surfaces, which are dark in both themes. */
  onPrimary: '#F4ECE3',
  onAccent: '#1E130E',
};

export const lightColors = { ...lightSurfaces, ...lightText };

export type Colors = typeof lightColors;
export type SurfaceColor = keyof typeof lightSurfaces;
export type TextColor = keyof typeof lightText;

export const TEXT_COLORS = Object.keys(lightText) as TextColor[];

export const darkColors: Colors = {
  background: '#1C130E',
  card: '#2E2118',
  bar: '#2A1D15',
  frostedBar: 'rgba(48, 34, 25, 0.94)',
  sheet: '#33251B',
  scrim: 'rgba(0, 0, 0, 0.65)',
  border: '#453428',
  outline: '#A08670',
  track: '#3F2F23',
  trackOnHero: 'rgba(244, 236, 227, 0.18)',
  heroTop: '#55321B',
  heroBottom: '#382013',
  primary: '#925C34',
  danger: '#9C3D2F',
  toast: '#5A402D',
  accent: '#F5A524',
  accentTint: '#4D3510',
  buttonOnAccent: '#2B1709',
  locked: '#3B3531',
  text: '#F4ECE3',
  textSecondary: '#CDB9A5',
  textAction: '#E6BE98',
  textDanger: '#FFAE9F',
  textLocked: '#B3ACA5',
  onPrimary: '#FFF8EF',
  onAccent: '#1E130E',
};

export const shadows = {
  bar: '0 -4px 16px rgba(30, 19, 14, 0.1)',
  floating: '0 6px 16px rgba(30, 19, 14, 0.25)',
} as const;
