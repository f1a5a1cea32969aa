import { Platform, useWindowDimensions, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useHasLargeText } from '@/components/layout/largeText';
import { AlertNotice } from '@/components/timers/AlertNotice';
import { nearestStop, roundsOf, stopToTime } from '@/domain/route';
import type { ViewMode } from '@/domain/scaling/options';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { layout, makeStyles, spacing, useFontScale, useSurfaces } from '@/theme';
import { AnotherBatch } from './AnotherBatch';
import { RichText } from './RichText';
import { RoundStepper } from './RoundStepper';
import type { ScrollTracker } from './scrollTracker';
import { StepTimers } from './StepTimers';
import type { Cooking } from './useCooking';

/** A phone gives a view one role, so there the heading itself takes the tap. */
const HEADING_TAP_ROLE = Platform.OS === 'web' ? 'button' : 'heading';

/** From this text size on, body text reads from a metre as it is. */
const LARGE_ENOUGH = 22 / 16;
const SMALLEST_SCREENS = 360;

interface Props {
  cooking: Cooking;
  order: number;
  /** The recipe's steps with a round's amounts. */
  stepsIn: (round: number) => ScaledStep[];
  viewMode: ViewMode;
  inView: boolean;
  scroll: ScrollTracker;
}

export function StepCard({ cooking, order, stepsIn, viewMode, inView, scroll }: Props) {
  const { recipeId, route, place } = cooking;
  const surfaces = useSurfaces();
  const styles = useStyles();
  const isSmall = useWindowDimensions().width < SMALLEST_SCREENS;
  const hasLargeText = useHasLargeText();
  const isCurrent = place?.step === order;
  const isEnlarged = useFontScale() < LARGE_ENOUGH && isCurrent;
  const variant = !isEnlarged ? 'body' : isSmall ? 'mediumBody' : 'largeBody';
  const isCompact = viewMode === 'compact';
  // A step that is behind is read for the round that it comes again in, as its timer is.
  const round = stopToTime(route, place, order)?.round ?? 1;
  const rounds = roundsOf(route, order);
  const step = stepsIn(round)[order - 1];
  if (!step) return null;
  const { imageKey } = step;
  const isTimed = !!step.timer || step.choosesDoneness;

  function followHeading() {
    const stop = nearestStop(route, place, order);
    if (isCurrent) scroll.showStep(order);
    else if (stop) kitchen.cooking.followHeading(recipeId, stop);
  }

  // The switch above step 1 is far away by now.
  const modeButton = isCurrent && (
    <Button
      variant="plain"
      title={t(`recipe.leaveMode.${viewMode}`)}
      onPress={() => {
        scroll.showStep(order);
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
              onPress={followHeading}
              style={styles.heading}
            >
              <Text variant="label" color={isCurrent ? 'text' : 'textSecondary'}>
                {t('recipe.stepOf', { order, total: route.at(-1)?.step ?? order })}
              </Text>
            </Touchable>
          </View>
          {!isCurrent && rounds > 1 && (
            <Text variant="label">{t('recipe.roundOf', { round, total: rounds })}</Text>
          )}
          {!hasLargeText && modeButton}
        </View>
        {isCurrent && rounds > 1 && (
          <RoundStepper
            round={round}
            total={rounds}
            variant={variant}
            onChange={(to) => {
              scroll.remember();
              kitchen.cooking.goTo(recipeId, { step: order, round: to });
            }}
          />
        )}
        {isTimed && <StepTimers cooking={cooking} step={step} />}
        <View style={styles.beside}>
          <RichText spans={step[viewMode]} variant={variant} style={layout.fill} />
          {isCompact && (
            <Picture imageKey={imageKey} inView={inView} style={pictureStyles.thumbnail} />
          )}
        </View>
        {rounds > 1 && <AnotherBatch cooking={cooking} step={step} stepsIn={stepsIn} />}
        {isCurrent && isTimed && <AlertNotice />}
        {hasLargeText && modeButton}
      </View>
      {!isCompact && <Picture imageKey={imageKey} inView={inView} style={pictureStyles.wide} />}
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
  beside: { flexDirection: 'row', gap: spacing.ms, paddingBottom: spacing.ms },
}));
