import { NavigationContext } from '@react-navigation/native';
import { use, useId, type KeyboardEvent } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type ViewProps } from 'react-native';
import { motion, size } from '@/theme';
import { acceptsPress, notePointer } from './touchGuards';

export interface TouchableProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  /** Counts each of several quick taps, where others take them as one. */
  repeatable?: boolean;
}

/** In a browser Pressable answers the space bar only on a button, not on a radio or a tab. */
const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
} as object;

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  repeatable,
  ...props
}: TouchableProps) {
  const id = useId();
  const screen = use(NavigationContext);

  function press(event: GestureResponderEvent) {
    // A screen that is sliding away ignores presses.
    if (acceptsPress(event, id, repeatable) && screen?.isFocused() !== false) onPress();
  }

  return (
    <Pressable
      {...props}
      {...(role !== 'button' && pressOnSpace)}
      role={role}
      onPointerDown={notePointer}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, userSelect: 'none' },
  pressed: { opacity: motion.pressOpacity, transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: motion.disabledOpacity },
});
