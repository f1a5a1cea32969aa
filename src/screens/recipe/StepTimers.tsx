import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { app, useSaved } from '@/application/app';
import { withTime } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { TimerChip } from '@/components/timers/TimerChip';
import { onRoute, type RouteStop } from '@/domain/route';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openBoilForDish } from '@/navigation/actions';
import { layout, spacing } from '@/theme';
import type { ShownDish } from './useDish';

interface Props {
  dish: ShownDish;
  /** The stop that the step's card is for. */
  stop: RouteStop;
  step: ScaledStep;
}

const useTimersOf = ({ dish, stop }: Props) =>
  useSaved(
    useShallow(({ timers }) =>
      timers.filter((each) => each.recipeId === dish.recipe.id && each.stop?.step === stop.step),
    ),
  );

const inRound = (words: string, stop?: RouteStop) =>
  stop && stop.rounds > 1 ? t('recipe.inRound', { round: stop.round, words }) : words;

/** A step's active timers, and the button that starts its own. */
export function StepTimers(props: Props) {
  const {
    dish: { recipe, route, place, isAt, hasRung },
    stop,
    step: { timer },
  } = props;
  const timers = useTimersOf(props);
  const isAgain = hasRung && stop === place;
  const start =
    timer && withTime(t(isAgain ? 'recipe.startAgain' : 'recipe.startTimer'), timer.seconds);
  return (
    <View style={[layout.stack, styles.timers]}>
      {timers.map((each) => (
        <TimerChip
          key={each.id}
          timer={each}
          label={inRound(timer?.label ?? each.label, onRoute(route, each.stop))}
        />
      ))}
      {!timers.some(isAt(stop)) && (
        <Button
          variant={stop === place && !isAgain ? 'filled' : 'outlined'}
          icon={timer ? 'timer-outline' : 'egg'}
          title={inRound(start ?? t('recipe.chooseDoneness'), stop)}
          onPress={timer ? () => app.cooking.startStep(recipe.id, stop, timer) : openBoilForDish}
          style={styles.start}
        />
      )}
    </View>
  );
}

const amountsOf = (step?: ScaledStep) =>
  step?.compact.flatMap(({ kind, text }) => (kind === 'amount' ? text : [])) ?? [];

/** Times a repeated step for a later round, in a second pan, and says what a smaller last round takes. */
export function AnotherBatch(props: Props) {
  const {
    dish: { recipe, route, isAt, stepIn },
    stop,
    step,
  } = props;
  const timers = useTimersOf(props);
  const { timer } = step;
  if (!timer || !timers.some(isAt(stop))) return null;
  const batch = route.find(
    (each) => each.step === stop.step && each.round > stop.round && !timers.some(isAt(each)),
  );
  const last =
    (batch?.round ?? stop.rounds) === stop.rounds ? amountsOf(stepIn(stop.step, stop.rounds)) : [];
  return (
    <>
      {batch && (
        <Button
          variant="plain"
          icon="add"
          title={inRound(t('recipe.anotherBatch'), batch)}
          onPress={() => app.cooking.startStep(recipe.id, batch, timer)}
        />
      )}
      {last.some((amount) => !amountsOf(step).includes(amount)) && (
        <Text variant="label" style={layout.centredText}>
          {t('recipe.lastRoundTakes', { round: stop.rounds, amounts: last.join(', ') })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timers: { paddingBottom: spacing.ms },
  start: { paddingHorizontal: spacing.sm },
});
