import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Text } from './Text';

interface Props {
  title: string;
  children?: ReactNode;
}

export const Section = ({ title, children }: Props) => (
  <View style={styles.section}>
    <Text variant="section" role="heading" aria-level={2}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
