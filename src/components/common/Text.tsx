import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FIXED_SIZE, typography, useTextColors, type TextColor } from '@/theme';

export interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
}

export function Text({ variant = 'body', color, style, ...props }: Props) {
  const colors = useTextColors();
  const usual = variant === 'caption' || variant === 'section' ? 'textSecondary' : 'text';
  return (
    <NativeText
      allowFontScaling={!FIXED_SIZE.includes(variant)}
      {...props}
      style={[variants[variant], colors[color ?? usual], style]}
    />
  );
}

const variants = StyleSheet.create(typography);
