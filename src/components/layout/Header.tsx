import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { goBack, navigation } from '@/navigation/actions';
import { colors, layout, size, spacing } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export interface Props {
  title: string;
  /** Marks a tab, which has Settings where other screens have Back. */
  tabIcon?: IconName;
  action?: ReactNode;
}

export function Header({ title, tabIcon, action }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[layout.tightRow, styles.header, { paddingTop: top, minHeight: size.header + top }]}
    >
      {tabIcon ? (
        <Icon name={tabIcon} size={size.largeIcon} />
      ) : (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Text variant="bar" role="heading" aria-level={1} style={styles.title}>
        {title}
      </Text>
      {action}
      {tabIcon && (
        <IconButton
          ringed
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, backgroundColor: colors.bar },
  back: { marginLeft: -spacing.ms, marginRight: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.xs },
});
