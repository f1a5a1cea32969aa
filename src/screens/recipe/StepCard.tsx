import { StyleSheet, View } from 'react-native';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import type { Recipe, Step } from '@/domain/recipe';
import type { Span } from '@/domain/scaling/template';
import { t } from '@/i18n';
import { layout, spacing } from '@/theme';
import { AmountText } from './AmountText';
import { StepTimers } from './StepTimers';

interface Props {
  recipe: Recipe;
  step: Step;
  spans: Span[];
  compact: boolean;
}

export const StepCard = ({ recipe, step, spans, compact }: Props) => (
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
        <AmountText spans={spans} />
      </View>
    </View>
    <StepTimers recipe={recipe} step={step} />
  </View>
);

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  beside: { flexDirection: 'row', gap: spacing.ms, padding: spacing.ms },
  below: { gap: spacing.xs, padding: spacing.md },
});
