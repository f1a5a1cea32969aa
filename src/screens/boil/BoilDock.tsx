import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Dock } from '@/components/layout/Dock';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import { showStarted } from '@/navigation/actions';
import { AddToPot, PotSum } from './PotSum';
import type { PotChoice } from './usePot';

interface Props {
  choice: PotChoice;
  /** Start has to wait for the altitude. */
  isBlocked: boolean;
  /** The sum and Add to pot are on the page. */
  isBare: boolean;
}

export function BoilDock({ choice, isBlocked, isBare }: Props) {
  const { pot, eggs, picked } = choice;
  const details = isBlocked ? (
    <Text variant="caption" color="textDanger">
      {t('boil.mendAltitude')}
    </Text>
  ) : (
    !(isBare && picked) && <PotSum choice={choice} />
  );

  return (
    <Dock details={details}>
      {picked && !isBare && <AddToPot choice={choice} />}
      {picked && (
        <Button
          grow={9}
          title={
            eggs.length > 1
              ? t('boil.startMany', { timers: eggs.length })
              : t('boil.startOne', { time: clockText(picked.seconds) })
          }
          disabled={isBlocked}
          onPress={() => showStarted(kitchen.timers.startPot(pot))}
        />
      )}
    </Dock>
  );
}
