/** In rem, to follow the browser's text size. React Native's style types know only numbers. */
export const fontUnits = (points: number) => `${points / 16}rem` as unknown as number;

export const withText = fontUnits;
