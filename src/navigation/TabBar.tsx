import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { colors, layout, radius, shadows, size, spacing } from '@/theme';
import { QuickActions } from './QuickActions';
import type { TabRoutes } from './routes';
import { TAB_ICONS } from './tabs';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  chosen: boolean;
}

const Tab = memo(function Tab({ name, chosen, navigation }: TabProps) {
  const color = chosen ? 'primary' : 'secondary';
  return (
    <Tap
      role="tab"
      aria-selected={chosen}
      aria-label={t(`tabs.${name}`)}
      onPress={() => navigation.navigate(name)}
      style={[layout.centred, styles.tab, name === 'Recipes' && styles.beforePlus]}
    >
      <Icon
        name={TAB_ICONS[name][chosen ? 'chosen' : 'idle']}
        color={color}
        size={size.largeIcon}
      />
      <Text variant="tab" color={color}>
        {t(`tabs.${name}`)}
      </Text>
    </Tap>
  );
});

// Made once, so that a change of tab does not redraw them.
const frost = <BlurView intensity={20} tint="light" style={StyleSheet.absoluteFill} />;
const quickActions = <QuickActions />;

export const TabBar = ({ state, insets, navigation }: BottomTabBarProps) => (
  <View role="navigation" style={styles.bar}>
    {frost}
    <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
      {state.routeNames.map((name, index) => (
        <Tab
          key={name}
          name={name as keyof TabRoutes}
          chosen={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
    {quickActions}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    boxShadow: shadows.bar,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm, backgroundColor: colors.frost },
  tab: { flex: 1, height: size.tabBar, gap: spacing.xxs, borderRadius: radius.card },
  beforePlus: { marginRight: size.largeButton + spacing.sm },
});
