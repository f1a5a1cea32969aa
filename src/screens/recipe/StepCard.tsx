import { StyleSheet, View } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import type { Recipe, Step } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout, spacing } from '@/theme';
import { AmountText } from './AmountText';
import { StepTimers } from './StepTimers';

interface Props {
  recipe: Recipe;
  step: Step;
}

export function StepCard({ recipe, step }: Props) {
  const viewMode = useSaved(({ settings }) => settings.viewMode);
  const compact = viewMode === 'compact';
  return (
    <View testID={`step-${step.order}`} style={[layout.card, styles.card]}>
      <View style={compact && styles.beside}>
        <Picture
          imageKey={step.imageKey}
          style={compact ? pictureStyles.thumbnail : pictureStyles.wide}
        />
        <View style={compact ? layout.fill : styles.below}>
          <Text variant="caption" role="heading" aria-level={3}>
            {t('recipe.stepOf', { order: step.order, total: recipe.steps.length })}
          </Text>
          <AmountText recipe={recipe} select={({ steps }) => steps[step.order - 1]?.[viewMode]} />
        </View>
      </View>
      <StepTimers recipe={recipe} step={step} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  beside: { flexDirection: 'row', gap: spacing.ms, padding: spacing.ms },
  below: { gap: spacing.xs, padding: spacing.md },
});
