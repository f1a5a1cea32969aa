import { useWindowDimensions } from 'react-native';

/** A phone applies the cook's text size to fonts by itself. */
export const fontUnits = (points: number) => points;

export const useFontScale = () => useWindowDimensions().fontScale;

export function useFontScaled() {
  const scale = useFontScale();
  return (points: number) => points * scale;
}
