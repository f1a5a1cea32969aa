import { app } from '@/application/app';
import { withTime } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Dock } from '@/components/layout/Dock';
import { t } from '@/i18n';
import { showStarted } from '@/navigation/actions';
import { PotSum } from './PotSum';
import type { PotChoice } from './usePot';

interface Props {
  choice: PotChoice;
  forDish?: boolean;
  /** The message that says why Start is disabled. */
  disabledReason: string | null;
  /** With huge text the page shows `PotSum`, which keeps the dock low. */
  isTextHuge: boolean;
}

export function BoilDock({ choice, forDish, disabledReason, isTextHuge }: Props) {
  const { pot, eggs, picked, added, add } = choice;
  const button = isTextHuge ? { inBar: true, lines: 1 } : {};
  const details = disabledReason ? (
    <Text variant="caption" color="textDanger">
      {disabledReason}
    </Text>
  ) : (
    !(isTextHuge && picked) && <PotSum choice={choice} />
  );

  return (
    <Dock details={details}>
      {picked && (
        <Button
          {...button}
          variant="outlined"
          grow={1}
          title={t('boil.addToPot')}
          disabled={added.length === eggs.length}
          onPress={add}
        />
      )}
      {picked && (
        <Button
          {...button}
          grow={9}
          title={
            eggs.length > 1
              ? t('boil.startMany', { timers: eggs.length })
              : withTime(t('timers.form.start'), disabledReason ? null : picked.seconds)
          }
          disabled={!!disabledReason}
          onPress={() => showStarted(app.timers.startPot(pot, forDish))}
        />
      )}
    </Dock>
  );
}
