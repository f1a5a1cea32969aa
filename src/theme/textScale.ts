import { PixelRatio, useWindowDimensions } from 'react-native';

/** A phone applies the cook's text size to fonts by itself. */
export const fontUnits = (points: number) => points;

export const useFontScale = () => useWindowDimensions().fontScale;

/** A width that grows with the cook's text size, so that a row wraps before its text is cut. */
export const fontScaled = (points: number) => points * PixelRatio.getFontScale();
