import { View } from 'react-native';
import { app, useSaved } from '@/application/app';
import { Touchable } from '@/components/common/Touchable';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { makeStyles, radius, size, spacing } from '@/theme';
import { Row } from './Row';

/** The whole row is the switch, which is easier for a thumb than the system's small one. */
export function StatisticsSwitch() {
  const styles = useStyles();
  const { statsEnabled, lastSyncAt } = useSaved(({ settings }) => settings);
  const detail = [
    t('settings.statisticsAbout'),
    !app.statistics.hasEndpoint && t('settings.noEndpoint'),
    lastSyncAt && t('settings.lastSent', { date: dayText(lastSyncAt) }),
  ];
  return (
    <Touchable
      role="switch"
      aria-checked={statsEnabled}
      onPress={() => app.statistics.setEnabled(!statsEnabled)}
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
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: size.button,
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: size.largeIcon,
    height: size.largeIcon,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
