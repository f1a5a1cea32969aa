export { shadows, type SurfaceColor, type TextColor } from './colors';
export { layout, useSurfaces, useTextColors } from './layout';
export { motion, radius, size, spacing } from './metrics';
export { useFontScale } from './textScale';
export { makeStyles, ThemeProvider, useColors, useIsDark } from './ThemeProvider';
export { FIXED_SIZE, fonts, typography } from './typography';
