export const spacing = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 40 } as const;

export const radius = { small: 8, control: 12, card: 16, hero: 22, bar: 28, round: 999 } as const;

export const size = {
  target: 44,
  button: 48,
  largeButton: 56,
  hugeButton: 72,
  header: 60,
  tabBar: 68,
  thumbnail: 64,
  smallThumbnail: 48,
  icon: 20,
  largeIcon: 24,
  fullHeader: 375,
  sheet: 520,
  oneRowDock: 560,
  column: 720,
  sidePane: 400,
  twoPanes: 840,
} as const;

export const motion = { slideMs: 180, pressScale: 0.98, pressOpacity: 0.8, disabledOpacity: 0.45 };
