import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { motion, size } from '@/theme';

export interface TapProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  /** Counts each of several quick taps, where others take them as one. */
  repeats?: boolean;
  children?: ReactNode;
}

export const tapStyles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: motion.pressOpacity, transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: motion.disabledOpacity },
});
