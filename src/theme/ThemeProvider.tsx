import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

const ColorsContext = createContext(lightColors);

/** Follows the system's light or dark setting. */
export const ThemeProvider = ({ children }: { children: ReactNode }) => (
  <ColorsContext value={useColorScheme() === 'dark' ? darkColors : lightColors}>
    {children}
  </ColorsContext>
);

export const useColors = () => use(ColorsContext);

export const useIsDark = () => useColors() === darkColors;

/** `StyleSheet.create` for styles that hold colours. Returns the hook that gives them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const made = new Map<Colors, Styles>();
  function stylesFor(colors: Colors) {
    const styles = made.get(colors) ?? StyleSheet.create<Styles>(build(colors));
    made.set(colors, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(useColors());
  };
}
