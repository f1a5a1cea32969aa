import { useState } from 'react';
import { View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { potEggs } from '@/application/timers/plans';
import { eggText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ScrollRow } from '@/components/common/ScrollRow';
import { Text } from '@/components/common/Text';
import { Dock } from '@/components/layout/Dock';
import { LAST_SOFT_LEVEL } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import { showStarted } from '@/navigation/actions';
import { layout } from '@/theme';
import { Checklist } from './Checklist';
import { sumText } from './sumText';

interface Props {
  picked: number | null;
  onPick: (level: number | null) => void;
}

export function BoilDock({ picked, onPick }: Props) {
  const conditions = useSaved(({ boil }) => boil);
  const [added, setAdded] = useState<number[]>([]);

  const levels = [...new Set(picked ? [...added, picked] : added)].sort((a, b) => a - b);
  const pot = { ...conditions, levels };
  const eggs = potEggs(pot);
  const shown = eggs.find(({ level }) => level === picked);
  if (!shown) {
    return (
      <Dock>
        <Text variant="caption" style={layout.fill}>
          {t('boil.pickFirst')}
        </Text>
      </Dock>
    );
  }

  function remove(level: number) {
    const rest = levels.filter((other) => other !== level);
    setAdded(added.filter((other) => other !== level));
    if (level === picked) onPick(rest[0] ?? null);
  }

  const clamped = eggs.find((egg) => egg.clamped);
  const details = (
    <View>
      {added.length > 0 && (
        <ScrollRow inset>
          {eggs.map((egg) => (
            <Chip
              key={egg.level}
              title={eggText(egg)}
              trailingIcon="close"
              aria-label={t('boil.removeFromPot', { egg: eggText(egg) })}
              onPress={() => remove(egg.level)}
            />
          ))}
        </ScrollRow>
      )}
      <Checklist />
      <Text variant="caption" color="text">
        {added.length === 1 && eggs.length === 1
          ? t('boil.pickAnother')
          : t('boil.sum.whole', { sum: sumText(shown.baseSeconds, conditions) })}
      </Text>
      {clamped && (
        <Text variant="caption" color="textDanger">
          {t('boil.clamped', { time: clockText(clamped.seconds) })}
        </Text>
      )}
      {levels.some((level) => level <= LAST_SOFT_LEVEL) && (
        <Text variant="caption">{t('boil.softYolk')}</Text>
      )}
    </View>
  );

  return (
    <Dock details={details}>
      <Button
        variant="outlined"
        grow={1}
        title={t('boil.addToPot')}
        disabled={added.includes(shown.level)}
        onPress={() => setAdded(levels)}
      />
      <Button
        grow={9}
        title={
          eggs.length > 1
            ? t('boil.startMany', { timers: eggs.length })
            : t('boil.startOne', { time: clockText(shown.seconds) })
        }
        onPress={() => showStarted(kitchen.timers.startPot(pot), { replace: true })}
      />
    </Dock>
  );
}
