import { View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EGG_SIZES, START_STATES } from '@/domain/boil/boilTime';
import { t } from '@/i18n';
import { layout } from '@/theme';

export function EggChoices() {
  const conditions = useSaved(({ boil }) => boil);
  const measures = useSaved(({ settings }) => settings.measures);
  return (
    <View style={layout.stack}>
      <SegmentedControl
        label={t('boil.size')}
        values={EGG_SIZES}
        value={conditions.size}
        onChange={(size) => kitchen.boiling.setConditions({ size })}
        title={(size) => t(`boil.sizes.${size}`)}
        short={(size) => size}
        detail={(size) => t(`boil.sizeDetails.${measures}.${size}`)}
      />
      <SegmentedControl
        label={t('boil.start')}
        values={START_STATES}
        value={conditions.start}
        onChange={(start) => kitchen.boiling.setConditions({ start })}
        title={(start) => t(`boil.starts.${start}`)}
      />
    </View>
  );
}
