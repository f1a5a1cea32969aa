import { useEffect, useState } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';
import { motion } from '@/theme';
import { useReducedMotion } from './useReducedMotion';

export interface Props {
  /** How many of its own widths it stands from the left. */
  index: number;
  style: StyleProp<ViewStyle>;
}

export function SlidingThumb({ index, style }: Props) {
  const [position] = useState(() => new Animated.Value(index));
  const [width, setWidth] = useState(0);
  const duration = useReducedMotion() ? 0 : motion.slideMs;

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(position, { toValue: index, duration, easing, useNativeDriver: true }).start();
  }, [duration, index, position]);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[style, { transform: [{ translateX: Animated.multiply(position, width) }] }]}
    />
  );
}
