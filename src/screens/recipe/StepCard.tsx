import { StyleSheet, View } from 'react-native';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import type { Recipe } from '@/domain/recipe';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import type { Span } from '@/domain/scaling/spans';
import { t } from '@/i18n';
import { layout, spacing, useSurfaces } from '@/theme';
import { RichText } from './RichText';
import { StepTimers } from './StepTimers';

interface Props {
  recipe: Recipe;
  step: ScaledStep;
  spans: Span[];
  compact: boolean;
}

export function StepCard({ recipe, step, spans, compact }: Props) {
  const surfaces = useSurfaces();
  return (
    <View testID={`step-${step.order}`} style={[surfaces.card, styles.card]}>
      <View style={compact && styles.beside}>
        <Picture
          imageKey={step.imageKey}
          style={compact ? pictureStyles.thumbnail : pictureStyles.wide}
        />
        <View style={compact ? layout.fill : styles.below}>
          <Text variant="caption" role="heading" aria-level={3}>
            {t('recipe.stepOf', { order: step.order, total: recipe.steps.length })}
          </Text>
          <RichText spans={spans} />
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
