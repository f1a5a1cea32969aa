/** SVG filter primitives. The light always comes from the upper left. */
export type Filter = (place: { scale: number; noiseSeed: number }) => string;

const over = (result: string) => `<feComposite in2="${result}" operator="atop"/>`;
const tinted = (colour: string, opacity: number, stencil: string, operator = 'in') =>
  `<feFlood flood-color="${colour}" flood-opacity="${opacity}"/>
   <feComposite in2="${stencil}" operator="${operator}"/>`;
const shiftedOutline = (shift: number, softness: number) =>
  `<feGaussianBlur in="SourceAlpha" stdDeviation="${softness}"/>
   <feOffset dx="${shift * 0.7}" dy="${shift}" result="shifted"/>`;
const noise = (frequency: number | string, seed: number, octaves: number) =>
  `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaves}" seed="${seed}"/>`;
const highlights = (height: number, strength: number, softness: number) =>
  `<feSpecularLighting surfaceScale="${height}" specularConstant="${strength * 1.5}" specularExponent="60" lighting-color="#fffaf0">
     <feDistantLight azimuth="235" elevation="38"/>
   </feSpecularLighting>
   <feGaussianBlur stdDeviation="${softness}"/>${over('SourceGraphic')}`;

export const blur =
  (softness: number): Filter =>
  () =>
    `<feGaussianBlur stdDeviation="${softness}"/>`;

export const shadow =
  (height: number, colour: string, opacity: number): Filter =>
  () =>
    `${shiftedOutline(height, height * 0.75)}${tinted(colour, opacity * 1.15, 'shifted')}
     <feComposite in="SourceGraphic" result="lifted"/>
     ${shiftedOutline(height * 0.25, height * 0.2 + 0.4)}${tinted(colour, opacity * 0.75, 'shifted')}
     <feComposite in="lifted"/>`;

/** Shades one inner edge and lights the other. A negative depth makes a hollow. */
export const relief =
  (depth: number, shade: string, opacity: number): Filter =>
  () =>
    `${shiftedOutline(-depth, Math.abs(depth) * 0.9)}${tinted(shade, opacity, 'shifted', 'out')}
     <feComposite in2="SourceGraphic" operator="atop" result="shaded"/>
     ${shiftedOutline(depth * 0.6, Math.abs(depth) * 0.5)}
     ${tinted('#fffdf0', opacity * 0.45, 'shifted', 'out')}${over('shaded')}`;

/** The colour matrix dims blue most, which keeps the pits warm instead of grey. */
export const bumps =
  (size: number, depth: number): Filter =>
  ({ scale, noiseSeed }) =>
    `${noise(1 / size, noiseSeed, 2)}
     <feDiffuseLighting surfaceScale="${depth * size * scale * 0.3}">
       <feDistantLight azimuth="235" elevation="50"/>
     </feDiffuseLighting>
     <feGaussianBlur stdDeviation="${size / 30}"/>
     <feColorMatrix values=".42 0 0 0 .485  .73 0 0 0 .25  1.04 0 0 0 .01  0 0 0 0 1"/>
     <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.25"/>${over('SourceGraphic')}`;

export const glints =
  (size: number, strength: number): Filter =>
  ({ scale, noiseSeed }) =>
    noise(1 / size, noiseSeed, 1) + highlights(size * scale * 0.26, strength, 0.5 + size / 60);

export const gloss =
  (depth: number, strength: number): Filter =>
  ({ scale }) =>
    `<feGaussianBlur in="SourceAlpha" stdDeviation="${depth}"/>
     ${highlights(depth * scale * 1.6, strength, 0.4 + depth / 8)}`;

export const patches =
  (colour: string, width: number, height: number, cover: number, opacity: number): Filter =>
  ({ noiseSeed }) =>
    `${noise(`${1 / width} ${1 / height}`, noiseSeed, 3)}
     <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 4 ${cover * 2 - 2.6}" result="patches"/>
     ${tinted(colour, opacity, 'patches')}${over('SourceGraphic')}`;
