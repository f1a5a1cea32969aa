import { PixelRatio } from 'react-native';

/** A phone applies the cook's text size to fonts by itself. */
export const fontUnits = (points: number) => points;

export const textScale = () => PixelRatio.getFontScale();

/** A width that grows with the cook's text size, so that a row wraps before its text is cut. */
export const withText = (points: number) => points * textScale();
