import { StyleSheet } from 'react-native';
import { layout, radius, spacing, useSurfaces } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Text } from './Text';

interface Props extends TouchableProps {
  title: string;
  /** Makes it a toggle. */
  checked?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ title, checked, trailingIcon, ...props }: Props) {
  const surfaces = useSurfaces();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      {...props}
      style={[
        surfaces.card,
        layout.tightRow,
        chipStyles.pill,
        chipStyles.centred,
        checked && surfaces.selected,
      ]}
    >
      <Text variant="label" color={checked ? 'onPrimary' : 'text'} style={layout.shrink}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} />}
    </Touchable>
  );
}

export const chipStyles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  pill: { maxWidth: '100%', paddingHorizontal: spacing.ms, borderRadius: radius.hero },
});
