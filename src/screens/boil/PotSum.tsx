import { View } from 'react-native';
import { useSaved } from '@/application/app';
import { eggText } from '@/application/timers/wording';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { sumText } from './sumText';
import type { PotChoice } from './usePot';

interface Props {
  choice: PotChoice;
}

/** What is in the pot, and how the time of the egg that was picked last comes about. */
export function PotSum({ choice: { eggs, picked, added, conditions } }: Props) {
  const measures = useSaved(({ settings }) => settings.measures);

  function lines() {
    if (!picked) return [t('boil.pickFirst')];
    const sum = sumText(picked.baseSeconds, conditions, measures);
    if (eggs.length === 1) return added.length > 0 ? [t('boil.pickAnother'), sum] : [sum];
    return [eggs.map(eggText).join(' · '), t('boil.sum.named', { name: picked.name, sum })];
  }

  return (
    <View>
      {lines().map((line) => (
        <Text key={line} variant="caption" color="text">
          {line}
        </Text>
      ))}
    </View>
  );
}
