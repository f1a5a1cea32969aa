import { Pressable } from 'react-native';
import { tapStyles, type TapProps } from './tapProps';

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export const Tap = ({ role = 'button', style, ...props }: TapProps) => (
  <Pressable
    {...props}
    role={role}
    style={({ pressed }) => [
      tapStyles.target,
      style,
      pressed && tapStyles.pressed,
      props.disabled && tapStyles.disabled,
    ]}
  />
);
