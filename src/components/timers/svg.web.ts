// A browser draws SVG by itself, without the weight of the library.
export const Svg = 'svg';
export const Circle = 'circle';
