export { colors, shadows, type Color } from './colors';
export { layout } from './layout';
export { motion, radius, size, spacing } from './metrics';
export { withText } from './textScale';
export { fonts, typography } from './typography';
