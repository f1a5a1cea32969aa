import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { goBack, navigation } from '@/navigation/actions';
import type { TabRoutes } from '@/navigation/routes';
import { layout, size, spacing, useSurfaces } from '@/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { TAB_ICONS } from './tabIcons';

export interface Props {
  title: string;
  /** Marks a tab, which has Settings where other screens have Back. */
  tab?: keyof TabRoutes;
  action?: ReactNode;
  /** Something lies over the title. A screen reader still finds it. */
  isTitleCovered?: boolean;
}

export function Header({ title, tab, action, isTitleCovered }: Props) {
  const surfaces = useSurfaces();
  const { top } = useSafeAreaInsets();
  const isCrowded = useWindowDimensions().width < size.fullHeader && !!action && !tab;
  return (
    <View
      style={[
        layout.tightRow,
        surfaces.bar,
        styles.header,
        { paddingTop: top, minHeight: size.header + top },
      ]}
    >
      {tab ? (
        <Icon name={TAB_ICONS[tab].active} size={size.largeIcon} />
      ) : (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Text
        variant={isCrowded ? 'barLabel' : 'bar'}
        role="heading"
        aria-level={1}
        style={[styles.title, isTitleCovered && styles.covered]}
      >
        {title}
      </Text>
      {action}
      {tab && (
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
  header: { paddingHorizontal: spacing.lg },
  back: { marginLeft: -spacing.ms, marginRight: -spacing.sm },
  covered: { opacity: 0 },
  title: { flex: 1, paddingVertical: spacing.xxs },
});
