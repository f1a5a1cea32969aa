import { Platform, View } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Icon } from '@/components/common/Icon';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { linkTo } from '@/domain/dish';
import type { ViewMode } from '@/domain/scaling/options';
import { t } from '@/i18n';
import { layout, makeStyles, spacing, useSurfaces } from '@/theme';
import { RichText } from './RichText';
import { StepActions, type Props as ActionProps } from './StepActions';

/** A phone gives a view one role, so there the heading itself takes the tap. */
const HEADING_TAP_ROLE = Platform.OS === 'web' ? 'button' : 'heading';

interface Props extends Omit<ActionProps, 'status'> {
  viewMode: ViewMode;
  inView: boolean;
}

export function StepCard({ viewMode, inView, ...props }: Props) {
  const { recipeId, steps, step, onGoTo } = props;
  const { order, imageKey, rounds } = step;
  const surfaces = useSurfaces();
  const styles = useStyles();
  const status = useSaved(({ dishes }) => {
    const current = dishes[recipeId]?.step ?? 0;
    return order < current ? 'done' : order === current ? 'current' : 'ahead';
  });
  const isCurrent = status === 'current';
  const isCompact = viewMode === 'compact';

  return (
    <View
      testID={`step-${order}`}
      aria-current={isCurrent ? 'step' : undefined}
      style={[surfaces.card, styles.card, isCurrent && styles.current]}
    >
      <View style={styles.body}>
        <View style={layout.tightRow}>
          <View role="heading" aria-level={3} style={layout.fill}>
            <Touchable
              role={HEADING_TAP_ROLE}
              accessibilityHint={t(isCurrent ? 'recipe.currentStep' : 'recipe.goToStep')}
              onPress={() => onGoTo(linkTo(steps, order))}
              style={styles.heading}
            >
              <Text variant="label" color={isCurrent ? 'text' : 'textSecondary'}>
                {t('recipe.stepOf', { order, total: steps.length })}
              </Text>
            </Touchable>
          </View>
          {status === 'done' ? (
            <>
              <Text variant="caption">{t('common.done')}</Text>
              <Icon name="checkmark-circle" />
            </>
          ) : (
            rounds.count > 1 && (
              <Text variant="caption">{t('recipe.rounds', { count: rounds.count })}</Text>
            )
          )}
        </View>
        <View style={styles.beside}>
          <RichText
            spans={step[viewMode]}
            variant={isCurrent ? 'largeBody' : 'body'}
            color={status === 'done' ? 'textSecondary' : 'text'}
            style={layout.fill}
          />
          {isCompact && (
            <Picture imageKey={imageKey} inView={inView} style={pictureStyles.thumbnail} />
          )}
        </View>
        <StepActions {...props} status={status} />
      </View>
      {!isCompact && <Picture imageKey={imageKey} inView={inView} style={pictureStyles.wide} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { overflow: 'hidden' },
  current: { borderColor: colors.accent, borderWidth: 2 },
  body: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  heading: { justifyContent: 'center' },
  beside: { flexDirection: 'row', gap: spacing.ms },
}));
