import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { useTicking } from '@/components/timers/useTicking';
import { donenessLevels, findDoneness } from '@/content/doneness';
import { yolkStage } from '@/domain/boil/yolkStage';
import { cookedSeconds, type Egg, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { layout } from '@/theme';

const RAW_YOLK = 'yolk-0';

interface Props {
  timer: Timer;
  egg: Egg;
  size: number;
}

/** The yolk as it is now. Past zero it goes on setting, as it does in the pot. */
export function YolkPreview({ timer, egg, size }: Props) {
  const { level, towardsNext } = yolkStage(
    donenessLevels,
    egg,
    useTicking((now) => cookedSeconds(timer, now)),
  );
  const [reached, next] = [findDoneness(level), findDoneness(level + 1)];
  return (
    <View style={layout.centred}>
      <View style={{ width: size, height: size }}>
        <Picture imageKey={reached?.imageKey ?? RAW_YOLK} style={StyleSheet.absoluteFill} />
        {next && (
          <View style={[StyleSheet.absoluteFill, { opacity: towardsNext }]}>
            <Picture imageKey={next.imageKey} style={StyleSheet.absoluteFill} />
          </View>
        )}
      </View>
      <Text variant="barLabel" color={timer.state === 'ringing' ? 'onAccent' : 'onPrimary'}>
        {t('timers.yolkNow', { name: reached?.name ?? t('timers.raw') })}
      </Text>
    </View>
  );
}
