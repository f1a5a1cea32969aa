import { View } from 'react-native';
import { useSaved } from '@/application/app';
import { sizeText } from '@/application/timers/wording';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { START_STATES } from '@/domain/boil/boilTime';
import { t } from '@/i18n';
import { layout } from '@/theme';
import type { PotChoice } from './usePot';
import { SIZE_OPTIONS } from './useSizeField';

export function EggChoices({ choice: { pot, sizeField, setStart } }: { choice: PotChoice }) {
  const measures = useSaved(({ settings }) => settings.measures);
  return (
    <View style={layout.stack}>
      <SegmentedControl
        label={t('boil.size')}
        values={SIZE_OPTIONS}
        value={sizeField.option}
        onChange={sizeField.setOption}
        title={(size) => (size === 'weight' ? t('boil.byWeight') : sizeText(size, measures))}
        detail={(size) =>
          size !== 'weight' && measures === 'metric' && t(`boil.sizeWeights.${size}`)
        }
      />
      {sizeField.option === 'weight' && (
        <TextField
          autoFocus={sizeField.grams === ''}
          selectTextOnFocus
          label={t('boil.gramsField')}
          hint={t('boil.gramsHint')}
          error={sizeField.error}
          inputMode="decimal"
          returnKeyType="done"
          value={sizeField.grams}
          onChangeText={sizeField.setGrams}
        />
      )}
      <SegmentedControl
        label={t('boil.start')}
        values={START_STATES}
        value={pot.start}
        onChange={setStart}
        title={(start) => t(`boil.starts.${start}`)}
      />
    </View>
  );
}
