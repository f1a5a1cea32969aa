import { StyleSheet, Text } from 'react-native';
import { fonts, size as sizes, useColors, type TextColor } from '@/theme';
import glyphs from '@/theme/icons.json';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  color?: TextColor;
  size?: number;
}

export const Icon = ({ name, color = 'textAction', size = sizes.icon }: Props) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[
      styles.glyph,
      { color: useColors()[color], fontSize: size, lineHeight: size, width: size },
    ]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

const styles = StyleSheet.create({
  glyph: { fontFamily: fonts.icons, flexShrink: 0, userSelect: 'none' },
});
