import { View, type ViewStyle } from 'react-native';
import { motion } from '@/theme';
import type { Props } from './SlidingThumb';
import { useReducedMotion } from './useReducedMotion';

/** A CSS transition runs off the main thread, which Animated cannot do in a browser. */
export function SlidingThumb({ index, style }: Props) {
  const slide = {
    transform: [{ translateX: `${index * 100}%` }],
    transitionProperty: 'transform',
    transitionDuration: `${useReducedMotion() ? 0 : motion.slideMs}ms`,
  } as ViewStyle;
  return <View style={[style, slide]} />;
}
