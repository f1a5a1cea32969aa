import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSaved } from '@/application/app';
import { Chip } from '@/components/common/Chip';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { TimerChip } from '@/components/timers/TimerChip';
import { isRinging, soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { layout, makeStyles } from '@/theme';

/**
 * The timers that end first, and a count of the rest. Ringing ones are picked last, as the ringing
 * bar shows them, but still included so that the dock keeps its height.
 */
export function SoonestTimers({ most, style }: Pick<ViewProps, 'style'> & { most: number }) {
  const styles = useStyles();
  const all = soonestFirst(useSaved((state) => state.timers));
  const timers = [...all.filter((timer) => !isRinging(timer)), ...all.filter(isRinging).reverse()];
  const [showsAll, setShowsAll] = useState(false);
  const others = timers.length - most;
  if (timers.length === 0 && !showsAll) return null;

  return (
    <View testID="soonest-timers" style={[layout.tightRow, style]}>
      {soonestFirst(timers.slice(0, most)).map((timer) => (
        <TimerChip key={timer.id} brief timer={timer} style={styles.chip} />
      ))}
      {others > 0 && (
        <Chip
          title={`+${others}`}
          aria-label={t('timers.more', { count: others })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll && (
        <BottomSheet
          title={t('home.activeTimers')}
          dismissTitle={t('common.done')}
          onDismiss={() => setShowsAll(false)}
        >
          {timers.map((timer) => (
            <TimerChip key={timer.id} timer={timer} onLeave={() => setShowsAll(false)} />
          ))}
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = makeStyles((_, fontScaled) => ({
  chip: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(130) },
}));
