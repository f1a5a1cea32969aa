import { StyleSheet } from 'react-native';
import { colors, layout, radius, size, spacing, type Color } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import type { TapProps } from './tapProps';
import { Text } from './Text';

const INKS = {
  filled: 'onPrimary',
  dark: 'onPrimary',
  danger: 'onPrimary',
  yolk: 'text',
  outlined: 'primary',
  plainOnYolk: 'text',
  plain: 'primary',
} satisfies Record<string, Color>;

export interface Props extends TapProps {
  title: string;
  look?: keyof typeof INKS;
  icon?: IconName;
  large?: boolean;
  /** Shares a wrapping row with other buttons, taking this many shares of the spare width. */
  grow?: number;
}

export const Button = ({ title, look = 'filled', icon, large, grow, style, ...props }: Props) => (
  <Tap
    {...props}
    style={[styles.button, looks[look], large && styles.large, !!grow && { flexGrow: grow }, style]}
  >
    {icon && <Icon name={icon} color={INKS[look]} />}
    <Text variant="label" color={INKS[look]} style={[layout.shrink, layout.centredText]}>
      {title}
    </Text>
  </Tap>
);

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: size.largeButton },
});

const plain = { minHeight: size.target, paddingHorizontal: spacing.sm, gap: spacing.xs };

const looks = StyleSheet.create({
  filled: { backgroundColor: colors.primary },
  dark: { backgroundColor: colors.primaryPressed },
  danger: { backgroundColor: colors.danger },
  yolk: { backgroundColor: colors.yolk },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  plain,
  plainOnYolk: plain,
});
