import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { kitchen, useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChip } from '@/components/timers/TimerChip';
import type { Recipe } from '@/domain/recipe';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { clockText } from '@/domain/timers/clockText';
import { isForStep } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openBoil } from '@/navigation/actions';
import { layout, spacing } from '@/theme';

interface Props {
  recipe: Recipe;
  step: ScaledStep;
}

function Timing({ recipe, step, seconds }: Props & { seconds: number }) {
  const timers = useSaved(
    useShallow((state) => state.timers.filter((timer) => isForStep(timer, recipe.id, step.order))),
  );
  const oldestOfDish = useSaved(
    (state) => state.timers.find((timer) => timer.step && timer.recipeId === recipe.id)?.id,
  );
  if (timers.length === 0) {
    return (
      <Button
        variant="outlined"
        icon="timer-outline"
        title={t('recipe.startTimer', { time: clockText(seconds) })}
        onPress={() => kitchen.timers.startStep(recipe, step)}
      />
    );
  }
  return (
    <>
      {timers.map((timer) => (
        <TimerChip key={timer.id} timer={timer} />
      ))}
      <Button
        variant="plain"
        icon="add"
        title={t('recipe.anotherBatch')}
        onPress={() => kitchen.timers.startStep(recipe, step, true)}
      />
      {timers[0]?.id === oldestOfDish && <AlertNotice />}
    </>
  );
}

export function StepTimers({ recipe, step }: Props) {
  if (!step.choosesDoneness && step.timer === null) return null;
  return (
    <View style={[layout.stack, styles.timers]}>
      {step.timer === null ? (
        <Button
          variant="outlined"
          icon="egg"
          title={t('recipe.chooseDoneness')}
          onPress={openBoil}
        />
      ) : (
        <Timing recipe={recipe} step={step} seconds={step.timer.seconds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timers: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
