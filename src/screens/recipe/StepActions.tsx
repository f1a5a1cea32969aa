import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { kitchen, useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { TimerChip } from '@/components/timers/TimerChip';
import { linkTo, roundToTime, type StepLink } from '@/domain/dish';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { clockText } from '@/domain/timers/clockText';
import { isForStep } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openBoil } from '@/navigation/actions';
import { layout, spacing } from '@/theme';

export interface Props {
  recipeId: string;
  steps: ScaledStep[];
  step: ScaledStep;
  status: 'done' | 'current' | 'ahead';
  onGoTo: (link: StepLink | null) => void;
}

function StepTimers({ recipeId, steps, step, status, seconds }: Props & { seconds: number }) {
  const { order, rounds } = step;
  const timers = useSaved(
    useShallow((state) => state.timers.filter((timer) => isForStep(timer, recipeId, order))),
  );
  const round = useSaved(({ dishes }) => roundToTime(dishes[recipeId], step));
  const start = (anotherBatch: boolean) =>
    kitchen.timers.startStep(recipeId, steps, order, anotherBatch);

  if (timers.length === 0) {
    const isOver = status === 'done' || round > rounds.count;
    const kind = isOver ? 'again' : round > 1 ? 'round' : 'first';
    return (
      <Button
        variant={isOver ? 'plain' : 'outlined'}
        icon="timer-outline"
        title={t(`recipe.startTimer.${kind}`, { time: clockText(seconds), round })}
        onPress={() => start(false)}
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
        onPress={() => start(true)}
      />
      {status === 'current' && <AlertNotice />}
    </>
  );
}

export function StepActions({ round, ...props }: Props & { round: number }) {
  const { steps, step, status, onGoTo } = props;
  const { order, timer, choosesDoneness, rounds } = step;
  const leadsBack = status === 'current' && rounds.count > 1 && order === rounds.lastStep;
  if (!timer && !choosesDoneness && !leadsBack) return null;
  return (
    <View style={[layout.stack, styles.actions]}>
      {timer && <StepTimers {...props} seconds={timer.seconds} />}
      {choosesDoneness && (
        <Button
          variant="outlined"
          icon="egg"
          title={t('recipe.chooseDoneness')}
          onPress={openBoil}
        />
      )}
      {leadsBack && (
        <Button
          variant={round < rounds.count ? 'outlined' : 'plain'}
          title={
            order > rounds.firstStep
              ? t('recipe.anotherRoundFrom', { order: rounds.firstStep })
              : t('recipe.anotherRound')
          }
          onPress={() => onGoTo(linkTo(steps, rounds.firstStep, round + 1))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: spacing.ms } });
