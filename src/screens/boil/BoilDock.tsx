import { kitchen, useSaved } from '@/application/kitchen';
import { potEggs } from '@/application/timers/plans';
import { eggText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Dock } from '@/components/layout/Dock';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import { showStarted } from '@/navigation/actions';
import { sumText } from './sumText';
import type { PotChoice } from './usePot';

interface Props {
  choice: PotChoice;
  /** Why Start has to wait. */
  error: string | null;
}

export function BoilDock({ choice: { picked, added, levels, add }, error }: Props) {
  const boil = useSaved((state) => state.boil);
  const pot = { size: boil.size, start: boil.start, levels };
  const eggs = potEggs(pot, boil);
  const shown = eggs.find(({ level }) => level === picked);

  function summary() {
    if (!shown) return t('boil.pickFirst');
    if (eggs.length > 1) return eggs.map(eggText).join(' · ');
    return added.length > 0 ? t('boil.pickAnother') : sumText(shown.baseSeconds, boil);
  }

  return (
    <Dock
      details={
        <Text variant="caption" color={error ? 'textDanger' : 'text'}>
          {error ? t('boil.mendAltitude') : summary()}
        </Text>
      }
    >
      {shown && (
        <>
          <Button
            variant="outlined"
            grow={1}
            title={t('boil.addToPot')}
            disabled={added.includes(shown.level)}
            onPress={add}
          />
          <Button
            grow={9}
            title={
              eggs.length > 1
                ? t('boil.startMany', { timers: eggs.length })
                : t('boil.startOne', { time: clockText(shown.seconds) })
            }
            disabled={error !== null}
            onPress={() => showStarted(kitchen.timers.startPot(pot))}
          />
        </>
      )}
    </Dock>
  );
}
