/** The colours of tables, cloths and glazes. Keeping to them makes the pictures one family. */
export const TONES = {
  white: '#fbf7ef',
  cream: '#f0e5d2',
  sand: '#dfc7a2',
  butter: '#f0cf83',
  rose: '#e6b7a4',
  clay: '#c4704a',
  red: '#b8402e',
  sage: '#b2c0a0',
  olive: '#77895a',
  sky: '#adc6cc',
  teal: '#3f7b7d',
  blue: '#3d628a',
  slate: '#4e5a60',
  cocoa: '#6b4630',
} as const;

export type Tone = keyof typeof TONES;
