import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaved } from '@/application/app';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TAB_ICONS } from '@/components/layout/tabIcons';
import { t } from '@/i18n';
import type { TabRoutes } from '@/navigation/routes';
import { layout, makeStyles, radius, shadows, size, spacing, useIsDark } from '@/theme';
import { QuickActions } from './QuickActions';

/** The tabs are drawn ahead one at a time, so that none holds up a tap for long. */
const PRELOAD_STEP_MS = 150;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  index: number;
  active: boolean;
}

function Tab({ route, index, active, navigation }: TabProps) {
  const styles = useStyles();
  const name = route.name as keyof TabRoutes;
  const count = useSaved(({ timers }) => (name === 'Timers' ? timers.length : 0));
  const title = t(`tabs.${name}`);
  const color = active ? 'textAction' : 'textSecondary';

  useEffect(() => {
    const timeout = setTimeout(
      () => {
        const { routes, index: current } = navigation.getState();
        if (current !== index) navigation.preload(name, routes[index]?.params);
      },
      (index + 1) * PRELOAD_STEP_MS,
    );
    return () => clearTimeout(timeout);
  }, [index, name, navigation]);

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={count ? t('tabs.withTimers', { tab: title, count }) : title}
      onPress={() => {
        // A tab that is already in view scrolls to its top on this.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(name, route.params);
      }}
      style={[layout.centred, styles.tab, name === 'Recipes' && styles.beforePlus]}
    >
      <Icon
        name={TAB_ICONS[name][active ? 'active' : 'inactive']}
        color={color}
        size={size.largeIcon}
      />
      <Text variant="tab" color={color}>
        {title}
      </Text>
      {count > 0 && (
        <Text variant="tab" color="onAccent" style={styles.badge}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

export function TabBar({ state, insets, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const isDark = useIsDark();
  return (
    <View role="navigation" style={[layout.column, styles.bar]}>
      <BlurView intensity={20} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.name}
            route={route}
            index={index}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
      <QuickActions />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    position: 'absolute',
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    boxShadow: shadows.bar,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm, backgroundColor: colors.frostedBar },
  tab: { flex: 1, height: size.tabBar, gap: spacing.xxs, borderRadius: radius.card },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '55%',
    minWidth: size.icon,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: size.icon / 2,
    backgroundColor: colors.accent,
  },
  beforePlus: { marginRight: size.largeButton + spacing.sm },
}));
