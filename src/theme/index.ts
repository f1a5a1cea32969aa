export { colors, shadows, type Color } from './colors';
export { layout } from './layout';
export { motion, radius, size, spacing } from './metrics';
export { textScale, withText } from './textScale';
export { FIXED_SIZE, fonts, typography } from './typography';
