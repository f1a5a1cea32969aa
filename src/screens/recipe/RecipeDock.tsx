import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Dock } from '@/components/layout/Dock';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { nextLink, NOT_COOKING, type StepLink } from '@/domain/dish';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';
import { layout, size, spacing, useFontScale } from '@/theme';
import { SoonestTimers } from './SoonestTimers';

interface Props {
  recipeId: string;
  steps: ScaledStep[];
  showsTimers: boolean;
  onGoTo: (link: StepLink | null) => void;
}

export function RecipeDock({ recipeId, steps, showsTimers, onGoTo }: Props) {
  const dish = useSaved(({ dishes }) => dishes[recipeId]) ?? NOT_COOKING;
  const isCramped = useIsCramped();
  // On a short screen the timers stand beside the buttons, if there is width for it.
  const fitsOneRow = useWindowDimensions().width / useFontScale() >= size.oneRowDock && isCramped;
  const timers = showsTimers && (
    <SoonestTimers most={isCramped ? 1 : 2} style={fitsOneRow && layout.fill} />
  );
  const next = nextLink(steps, dish);
  const logIt = () => openLogEntry(recipeId);
  const nextTitle = next?.round
    ? t('recipe.nextRound', { round: next.round })
    : t('recipe.nextStep');

  return (
    <Dock details={!fitsOneRow && timers}>
      {fitsOneRow && timers}
      {next ? (
        <>
          {/* Its words keep one size, so that large text leaves the dock a single row. */}
          <Touchable onPress={logIt} style={[layout.centred, styles.aside]}>
            <Text variant="barLabel" color="textAction">
              {t('recipe.madeThis')}
            </Text>
          </Touchable>
          <Button
            // Start cooking is another button, so that a double tap on it does not skip step 1.
            key={dish.step ? 'next' : 'start'}
            repeatable={!!dish.step}
            title={dish.step ? nextTitle : t('recipe.startCooking')}
            onPress={() => onGoTo(next)}
            style={styles.main}
          />
        </>
      ) : (
        <Button grow={1} title={t('recipe.madeThis')} onPress={logIt} />
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({
  aside: { paddingHorizontal: spacing.sm },
  main: { flex: 1, paddingHorizontal: spacing.sm },
});
