export const colors = {
  ground: '#E2D6C7',
  card: '#F8F2EA',
  hairline: '#D5C7B6',
  /** The edge of something to type in or tick, at 3:1 on the card. */
  outline: '#8A6C55',
  primary: '#6B3F22',
  primaryPressed: '#432617',
  text: '#1E130E',
  secondary: '#5C4636',
  onPrimary: '#F4ECE3',
  danger: '#6B2B22',
  yolk: '#F5A524',
  yolkTint: '#FBE0AC',
  locked: '#DDDAD6',
  lockedInk: '#66625E',
  bar: '#EFE6DA',
  frost: 'rgba(244, 236, 227, 0.92)',
  trackOnPrimary: 'rgba(244, 236, 227, 0.2)',
  scrim: 'rgba(30, 19, 14, 0.55)',
} as const;

export type Color = keyof typeof colors;

export const shadows = {
  bar: '0 -4px 16px rgba(30, 19, 14, 0.1)',
  floating: '0 6px 16px rgba(30, 19, 14, 0.25)',
} as const;
