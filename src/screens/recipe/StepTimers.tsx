import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { kitchen, useSaved } from '@/application/kitchen';
import { withTime } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { TimerChip } from '@/components/timers/TimerChip';
import { isSameStop, onRoute, roundsOf, stopToTime, type Stop } from '@/domain/route';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openBoilForDish } from '@/navigation/actions';
import { layout, size, spacing } from '@/theme';
import type { Cooking } from './useCooking';

interface Props {
  cooking: Cooking;
  step: ScaledStep;
}

/** A step's active timers, and the button that starts its next. */
export function StepTimers({ cooking: { recipeId, route, place, hasRung }, step }: Props) {
  const { order, timer, choosesDoneness } = step;
  const timers = useSaved(
    useShallow((state) =>
      state.timers.filter((each) => each.recipeId === recipeId && each.stop?.step === order),
    ),
  );
  const isTimed = (stop: Stop) =>
    timers.some((timer) => isSameStop(onRoute(route, timer.stop), stop));
  const own = stopToTime(route, place, order);
  const stop = route.find(
    (each) => each.step === order && own && each.round >= own.round && !isTimed(each),
  );
  const isRepeated = roundsOf(route, order) > 1;
  const inRound = (words: string, round = 1) =>
    isRepeated ? `${words} · ${t('recipe.round', { round })}` : words;
  const isAgain = hasRung && stop === place;

  return (
    <View style={[layout.stack, styles.timers]}>
      {timers.map((each) => (
        <TimerChip
          key={each.id}
          timer={each}
          label={inRound(each.label, onRoute(route, each.stop)?.round)}
        />
      ))}
      {timer && stop && (
        <Button
          variant={stop !== own ? 'plain' : stop === place && !isAgain ? 'filled' : 'outlined'}
          icon={stop === own ? 'timer-outline' : 'add'}
          title={inRound(
            stop !== own
              ? t('recipe.anotherBatch')
              : withTime(t(isAgain ? 'recipe.startAgain' : 'recipe.startTimer'), timer.seconds),
            stop.round,
          )}
          onPress={() => kitchen.timers.startStep(recipeId, stop, timer)}
          style={styles.button}
        />
      )}
      {choosesDoneness && stop && (
        <Button
          variant={stop === place && !isAgain ? 'filled' : 'outlined'}
          icon="egg"
          title={t('recipe.chooseDoneness')}
          onPress={openBoilForDish}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timers: { paddingBottom: spacing.ms },
  button: { minHeight: size.button, paddingHorizontal: spacing.sm },
});
