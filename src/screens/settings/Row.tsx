import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { layout, spacing, withText } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export const Row = ({ icon, title, detail, children }: Props) => (
  <View style={[layout.card, layout.wrap, styles.row]}>
    <View style={[layout.row, styles.words]}>
      <Icon name={icon} />
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'flex-end', padding: spacing.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: withText(160) },
});
