import { StyleSheet } from 'react-native';
import { layout, radius, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import type { TapProps } from './tapProps';
import { Text } from './Text';

interface Props extends TapProps {
  title: string;
  /** Makes it a toggle. */
  checked?: boolean;
  trailingIcon?: IconName;
}

export const Chip = ({ title, checked, trailingIcon, ...props }: Props) => (
  <Tap
    role={checked === undefined ? 'button' : 'checkbox'}
    aria-checked={checked}
    {...props}
    style={[layout.card, layout.tightRow, chipStyles.pill, checked && layout.chosen]}
  >
    <Text variant="label" color={checked ? 'onPrimary' : 'text'} style={layout.shrink}>
      {title}
    </Text>
    {trailingIcon && <Icon name={trailingIcon} />}
  </Tap>
);

export const chipStyles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: spacing.ms, borderRadius: radius.hero },
});
