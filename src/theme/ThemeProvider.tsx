import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { fontUnits, useFontScaled } from './textScale';

interface Theme {
  colors: Colors;
  /** A width that grows with the cook's text size, so that a row wraps before its text is cut. */
  fontScaled: (points: number) => number;
}

const ThemeContext = createContext<Theme>({ colors: lightColors, fontScaled: fontUnits });

/** Follows the system's light or dark setting, and its text size. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const fontScaled = useFontScaled();
  return <ThemeContext value={{ colors, fontScaled }}>{children}</ThemeContext>;
}

export const useColors = () => use(ThemeContext).colors;

export const useIsDark = () => useColors() === darkColors;

/** `StyleSheet.create` for styles that follow the theme. Returns the hook that gives them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    colors: Colors,
    fontScaled: Theme['fontScaled'],
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const made = new WeakMap<Theme, Styles>();
  function stylesFor(theme: Theme) {
    const styles =
      made.get(theme) ?? StyleSheet.create<Styles>(build(theme.colors, theme.fontScaled));
    made.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(use(ThemeContext));
  };
}
