import { Platform, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { linkTo, roundAt } from '@/domain/dish';
import type { ViewMode } from '@/domain/scaling/options';
import { t } from '@/i18n';
import { layout, makeStyles, spacing, useFontScale, useSurfaces } from '@/theme';
import { RichText } from './RichText';
import { StepActions, type Props as ActionProps } from './StepActions';

/** A phone gives a view one role, so there the heading itself takes the tap. */
const HEADING_TAP_ROLE = Platform.OS === 'web' ? 'button' : 'heading';

/** From this text size on, body text reads from a metre as it is. */
const LARGE_ENOUGH = 22 / 16;

interface Props extends Omit<ActionProps, 'status'> {
  viewMode: ViewMode;
  inView: boolean;
  /** Brings the step to the top. */
  onShow: () => void;
}

export function StepCard({ viewMode, inView, onShow, ...props }: Props) {
  const { recipeId, steps, step, onGoTo } = props;
  const { order, imageKey, rounds } = step;
  const surfaces = useSurfaces();
  const styles = useStyles();
  const status = useSaved(({ dishes }) => {
    const current = dishes[recipeId]?.step ?? 0;
    return order < current ? 'done' : order === current ? 'current' : 'ahead';
  });
  const isCurrent = status === 'current';
  const round = useSaved(({ dishes, timers }) => {
    const dish = dishes[recipeId];
    const timing = timers.flatMap((each) => (each.recipeId === recipeId && each.step?.order) || []);
    return dish && isCurrent ? roundAt(dish, step, timing) : 1;
  });
  const isCompact = viewMode === 'compact';
  const isEnlarged = useFontScale() < LARGE_ENOUGH && isCurrent;
  const isCramped = useIsCramped();

  // The switch above step 1 is far away by now.
  const modeButton = isCurrent && (
    <Button
      variant="plain"
      title={t(`recipe.leaveMode.${viewMode}`)}
      onPress={() => {
        onShow();
        kitchen.setSettings({ viewMode: isCompact ? 'detailed' : 'compact' });
      }}
    />
  );

  return (
    <View
      testID={`step-${order}`}
      aria-current={isCurrent ? 'step' : undefined}
      style={[surfaces.card, styles.card, isCurrent && styles.current]}
    >
      <View style={styles.body}>
        <View style={[layout.tightRow, styles.top]}>
          <View role="heading" aria-level={3} style={styles.title}>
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
              <Text variant="caption">
                {isCurrent
                  ? t('recipe.roundOf', { round, total: rounds.count })
                  : t('recipe.rounds', { count: rounds.count })}
              </Text>
            )
          )}
          {!isCramped && modeButton}
        </View>
        <View style={styles.beside}>
          <RichText
            spans={step[viewMode]}
            variant={isEnlarged ? 'largeBody' : 'body'}
            color={status === 'done' ? 'textSecondary' : 'text'}
            style={layout.fill}
          />
          {isCompact && (
            <Picture imageKey={imageKey} inView={inView} style={pictureStyles.thumbnail} />
          )}
        </View>
        <StepActions {...props} status={status} round={round} />
        {isCramped && modeButton}
      </View>
      {!isCompact && <Picture imageKey={imageKey} inView={inView} style={pictureStyles.wide} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { overflow: 'hidden' },
  current: { borderColor: colors.accent, borderWidth: 2 },
  body: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  top: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexGrow: 1 },
  heading: { justifyContent: 'center' },
  beside: { flexDirection: 'row', gap: spacing.ms },
}));
