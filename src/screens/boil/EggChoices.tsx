import { memo } from 'react';
import { View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Segments } from '@/components/common/Segments';
import { EGG_SIZES, START_STATES } from '@/domain/boil/boilTime';
import { t } from '@/i18n';
import { layout } from '@/theme';
import { Altitude } from './Altitude';

export const EggChoices = memo(function EggChoices() {
  const conditions = useSaved(({ boil }) => boil);
  return (
    <View style={layout.stack}>
      <Segments
        label={t('boil.size')}
        values={EGG_SIZES}
        value={conditions.size}
        onChange={(size) => kitchen.setBoilConditions({ size })}
        title={(size) => t(`boil.sizes.${size}`)}
        short={(size) => size}
        detail={(size) => t(`boil.weights.${size}`)}
      />
      <Segments
        label={t('boil.start')}
        values={START_STATES}
        value={conditions.start}
        onChange={(start) => kitchen.setBoilConditions({ start })}
        title={(start) => t(`boil.starts.${start}`)}
      />
      <Altitude />
    </View>
  );
});
