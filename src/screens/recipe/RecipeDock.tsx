import { StyleSheet } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Dock } from '@/components/layout/Dock';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { linkTo, type StepLink } from '@/domain/dish';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';
import { spacing } from '@/theme';
import { SoonestTimers } from './SoonestTimers';

interface Props {
  recipeId: string;
  steps: ScaledStep[];
  showsTimers: boolean;
  onGoTo: (link: StepLink | null) => void;
}

export function RecipeDock({ recipeId, steps, showsTimers, onGoTo }: Props) {
  const current = useSaved(({ dishes }) => dishes[recipeId]?.step ?? 0);
  const upNext = useSaved(({ dishes }) => dishes[recipeId]?.upNext);
  const mostTimers = useIsCramped() ? 1 : 2;
  const next = upNext ?? linkTo(steps, current + 1);
  const nextTitle = next?.round
    ? t('recipe.nextRound', { round: next.round })
    : t('recipe.nextStep');

  return (
    <Dock details={showsTimers && <SoonestTimers most={mostTimers} />}>
      <Button
        variant={next ? 'plain' : 'filled'}
        grow={1}
        title={t('recipe.madeThis')}
        onPress={() => openLogEntry(recipeId)}
      />
      {next && (
        <Button
          // Start cooking is another button, so that a double tap on it does not skip step 1.
          key={current ? 'next' : 'start'}
          grow={9}
          repeatable={current > 0}
          title={current ? nextTitle : t('recipe.startCooking')}
          onPress={() => onGoTo(next)}
          style={styles.main}
        />
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({ main: { paddingHorizontal: spacing.sm } });
