import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, size } from '@/theme';

export interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** react-native-web answers the space bar only on buttons. */
const spaceBar = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export const Tap = ({ role = 'button', style, ...props }: Props) => (
  <Pressable
    {...props}
    {...(Platform.OS === 'web' && role !== 'button' && spaceBar(props.onPress))}
    role={role}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: motion.pressOpacity, transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: motion.disabledOpacity },
});
