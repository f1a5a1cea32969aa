import { StyleSheet, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { withTime } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { TimerChip } from '@/components/timers/TimerChip';
import { onRoute, roundsOf } from '@/domain/route';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openBoilForDish } from '@/navigation/actions';
import { layout, spacing } from '@/theme';
import type { Cooking } from './useCooking';
import { useStepTimers } from './useStepTimers';

/** A step's active timers, or the button that starts its own. */
export function StepTimers({ cooking, step }: { cooking: Cooking; step: ScaledStep }) {
  const { recipeId, route, place, hasRung } = cooking;
  const { order, timer } = step;
  const { timers, own, free } = useStepTimers(cooking, order);
  const isRepeated = roundsOf(route, order) > 1;
  const isAgain = hasRung && own === place;
  const variant = own === place && !isAgain ? 'filled' : 'outlined';

  return (
    <View style={[layout.stack, styles.timers]}>
      {timers.map((each) => {
        const round = t('recipe.round', { round: onRoute(route, each.stop)?.round ?? 1 });
        return <TimerChip key={each.id} timer={each} label={isRepeated ? round : each.label} />;
      })}
      {own && own === free && (
        <Button
          variant={variant}
          icon={timer ? 'timer-outline' : 'egg'}
          title={
            timer
              ? withTime(t(isAgain ? 'recipe.startAgain' : 'recipe.startTimer'), timer.seconds) +
                (isRepeated ? ` · ${t('recipe.round', { round: own.round })}` : '')
              : t('recipe.chooseDoneness')
          }
          onPress={() =>
            timer ? kitchen.cooking.startStep(recipeId, own, timer) : openBoilForDish()
          }
          style={styles.start}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timers: { paddingBottom: spacing.ms },
  start: { paddingHorizontal: spacing.sm },
});
