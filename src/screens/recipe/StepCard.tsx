import { Platform, useWindowDimensions, View } from 'react-native';
import { app } from '@/application/app';
import { Button } from '@/components/common/Button';
import { pictureStyles } from '@/components/common/Picture';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useHasLargeText } from '@/components/layout/largeText';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { stopToTime } from '@/domain/route';
import type { ViewMode } from '@/domain/scaling/options';
import { t } from '@/i18n';
import { fonts, layout, makeStyles, spacing, useFontScale, useSurfaces } from '@/theme';
import { RecipePicture } from './RecipePicture';
import { RichText } from './RichText';
import type { ScrollTracker } from './scrollTracker';
import { AnotherBatch, StepTimers } from './StepTimers';
import type { ShownDish } from './useDish';

/** A phone gives a view one role, so there the heading itself takes the tap. */
const HEADING_TAP_ROLE = Platform.OS === 'web' ? 'button' : 'heading';

/** From this text size on, body text reads from a metre as it is. */
const LARGE_ENOUGH = 22 / 16;
const SMALLEST_SCREENS = 360;

interface Props {
  dish: ShownDish;
  order: number;
  viewMode: ViewMode;
  inView: boolean;
  scroll: ScrollTracker;
}

export function StepCard({ dish, order, viewMode, inView, scroll }: Props) {
  const { recipe, route, place } = dish;
  const surfaces = useSurfaces();
  const styles = useStyles();
  const isSmall = useWindowDimensions().width < SMALLEST_SCREENS;
  const hasLargeText = useHasLargeText();
  const isCurrent = place?.step === order;
  const isEnlarged = useFontScale() < LARGE_ENOUGH && isCurrent;
  const variant = !isEnlarged ? 'body' : isSmall ? 'mediumBody' : 'largeBody';
  const isCompact = viewMode === 'compact';
  // A repeated step before the cook's place shows the next round's amounts, to match its timer.
  const stop = stopToTime(route, place, order);
  const step = stop && dish.stepIn(order, stop.round);
  if (!step) return null;
  const { round, rounds } = stop;
  const isTimed = !!step.timer || step.choosesDoneness;
  const roundText = rounds > 1 && t('recipe.roundOf', { round, total: rounds });

  function correctRound(by: number) {
    scroll.remember();
    app.cooking.goTo(recipe.id, { step: order, round: round + by });
  }

  // The current step has its own view mode button, as the switch above step 1 may be scrolled away.
  const modeButton = isCurrent && (
    <Button
      variant="plain"
      title={t(`recipe.leaveMode.${viewMode}`)}
      onPress={() => {
        scroll.showStep(order);
        app.setSettings({ viewMode: isCompact ? 'detailed' : 'compact' });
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
              onPress={() =>
                isCurrent ? scroll.showStep(order) : app.cooking.followHeading(recipe.id, order)
              }
              style={styles.heading}
            >
              <Text variant="label" color={isCurrent ? 'text' : 'textSecondary'}>
                {t('recipe.stepOf', { order, total: recipe.steps.length })}
              </Text>
            </Touchable>
          </View>
          {!isCurrent && roundText && <Text variant="label">{roundText}</Text>}
          {!hasLargeText && modeButton}
        </View>
        {isCurrent && roundText && (
          <View style={[layout.tightRow, styles.round]}>
            <Text variant={variant} style={styles.roundText}>
              {roundText}
            </Text>
            <Stepper
              ringed
              labels={[t('recipe.earlierRound'), t('recipe.laterRound')]}
              canStep={(by) => round + by >= 1 && round + by <= rounds}
              onStep={correctRound}
            />
          </View>
        )}
        {isTimed && <StepTimers dish={dish} stop={stop} step={step} />}
        <View style={styles.beside}>
          <RichText spans={step[viewMode]} variant={variant} style={layout.fill} />
          {isCompact && (
            <RecipePicture
              imageKey={step.imageKey}
              inView={inView}
              style={pictureStyles.thumbnail}
            />
          )}
        </View>
        {rounds > 1 && <AnotherBatch dish={dish} stop={stop} step={step} />}
        {isCurrent && isTimed && <AlertNotice />}
        {hasLargeText && modeButton}
      </View>
      {!isCompact && (
        <RecipePicture imageKey={step.imageKey} inView={inView} style={pictureStyles.wide} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { overflow: 'hidden' },
  current: { borderColor: colors.accent, borderWidth: 2 },
  body: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  top: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexGrow: 1 },
  heading: { justifyContent: 'center' },
  round: { gap: spacing.xs, paddingBottom: spacing.sm },
  roundText: { flex: 1, fontFamily: fonts.bold },
  beside: { flexDirection: 'row', gap: spacing.ms, paddingBottom: spacing.ms },
}));
