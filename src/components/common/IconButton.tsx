import { StyleSheet } from 'react-native';
import { colors, layout, radius, size } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import type { TapProps } from './tapProps';

interface Props extends TapProps {
  icon: IconName;
  label: string;
  ringed?: boolean;
}

export const IconButton = ({ icon, label, ringed, style, ...props }: Props) => (
  <Tap {...props} aria-label={label} style={[layout.centred, ringed && styles.ring, style]}>
    <Icon name={icon} size={ringed ? size.icon : size.largeIcon} />
  </Tap>
);

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.round },
});
