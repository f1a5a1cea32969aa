import { useId } from 'react';
import { Pressable } from 'react-native';
import { acceptsTap, followsLastTouch } from './doubleTap';
import { tapStyles, type TapProps } from './tapProps';

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export function Tap({ role = 'button', style, onPress, repeats, ...props }: TapProps) {
  const id = useId();
  return (
    <Pressable
      {...props}
      role={role}
      onPress={({ nativeEvent }) =>
        acceptsTap(id, followsLastTouch(nativeEvent), repeats) && onPress()
      }
      style={({ pressed }) => [
        tapStyles.target,
        style,
        pressed && tapStyles.pressed,
        props.disabled && tapStyles.disabled,
      ]}
    />
  );
}
