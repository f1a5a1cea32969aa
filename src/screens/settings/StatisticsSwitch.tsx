import { StyleSheet, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Tap } from '@/components/common/Tap';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { colors, radius, size, spacing } from '@/theme';
import { Row } from './Row';

/** The whole row is the switch, which is easier for a thumb than the system's small one. */
export function StatisticsSwitch() {
  const { statsEnabled, lastSyncAt } = useSaved(({ settings }) => settings);
  const detail = [
    t('settings.statisticsAbout'),
    !kitchen.statistics.hasEndpoint && t('settings.noEndpoint'),
    lastSyncAt && t('settings.lastSent', { date: dayText(lastSyncAt) }),
  ];
  return (
    <Tap
      role="switch"
      aria-checked={statsEnabled}
      onPress={() => kitchen.statistics.setEnabled(!statsEnabled)}
    >
      <Row
        icon="stats-chart-outline"
        title={t('settings.statistics')}
        detail={detail.filter(Boolean).join(' ')}
      >
        <View style={[styles.track, statsEnabled && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  track: {
    width: size.button,
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primaryPressed },
  thumb: {
    width: size.largeIcon,
    height: size.largeIcon,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
