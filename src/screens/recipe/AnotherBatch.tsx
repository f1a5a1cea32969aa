import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { layout } from '@/theme';
import type { Cooking } from './useCooking';
import { useStepTimers } from './useStepTimers';

const amountsOf = ({ compact }: ScaledStep) =>
  compact.flatMap(({ kind, text }) => (kind === 'amount' ? text : []));

interface Props {
  cooking: Cooking;
  step: ScaledStep;
  stepsIn: (round: number) => ScaledStep[];
}

/** Times a repeated step for a later round, in a second pan. */
export function AnotherBatch({ cooking, step, stepsIn }: Props) {
  const { timed, own, free } = useStepTimers(cooking, step.order);
  const { timer, rounds } = step;
  const batch = free === own ? undefined : free;
  const isForLast = [...timed, batch].some((stop) => stop?.round === rounds.count);
  // The last round may be smaller than the one that the card shows.
  const last = isForLast && stepsIn(rounds.count)[step.order - 1];
  const amounts = last ? amountsOf(last) : [];
  return (
    <>
      {batch && timer && (
        <Button
          variant="plain"
          icon="add"
          title={`${t('recipe.anotherBatch')} · ${t('recipe.round', { round: batch.round })}`}
          onPress={() => kitchen.cooking.startStep(cooking.recipeId, batch, timer)}
        />
      )}
      {amounts.some((amount) => !amountsOf(step).includes(amount)) && (
        <Text variant="label" style={layout.centredText}>
          {t('recipe.lastRoundTakes', { round: rounds.count, amounts: amounts.join(', ') })}
        </Text>
      )}
    </>
  );
}
