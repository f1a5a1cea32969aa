import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { colors, FIXED_SIZE, typography, type Color } from '@/theme';

export interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
}

export function Text({ variant = 'body', color, style, ...props }: Props) {
  const usual = variant === 'caption' || variant === 'section' ? 'secondary' : 'text';
  return (
    <NativeText
      allowFontScaling={!FIXED_SIZE.includes(variant)}
      {...props}
      style={[variants[variant], inks[color ?? usual], style]}
    />
  );
}

const variants = StyleSheet.create(typography);

export const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
) as Record<Color, TextStyle>;
