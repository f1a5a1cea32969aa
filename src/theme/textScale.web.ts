const USUAL_ROOT_PIXELS = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_PIXELS;

/** In rem, to follow the browser's text size. React Native's style types know only numbers. */
export const fontUnits = (points: number) =>
  `${points / USUAL_ROOT_PIXELS}rem` as unknown as number;

export const useFontScale = () => scale;

export const useFontScaled = () => fontUnits;
