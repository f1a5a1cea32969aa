import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, message, children }: Props) => (
  <View style={styles.blank}>
    <Icon name={icon} size={spacing.xl} />
    <Text variant="title" style={layout.centredText}>
      {title}
    </Text>
    <Text color="textSecondary" style={layout.centredText}>
      {message}
    </Text>
    {children && <View style={[layout.stack, styles.actions]}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },

  actions: { alignSelf: 'stretch', paddingTop: spacing.sm },
});
