import { StyleSheet, Text } from 'react-native';
import { fonts, size as sizes, type Color } from '@/theme';
import glyphs from '@/theme/icons.json';
import { inks } from './Text';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

export const Icon = ({ name, color = 'primary', size = sizes.icon }: Props) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[styles.glyph, inks[color], { fontSize: size, lineHeight: size, width: size }]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

const styles = StyleSheet.create({
  glyph: { fontFamily: fonts.icons, flexShrink: 0, userSelect: 'none' },
});
