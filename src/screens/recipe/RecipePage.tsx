import { useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { usePageProps } from '@/components/layout/Page';
import type { StepLink } from '@/domain/dish';
import type { Recipe } from '@/domain/recipe';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { layout, spacing, useSurfaces } from '@/theme';
import { Intro } from './Intro';
import { RichText } from './RichText';
import { stepName, type ScrollTracker } from './scrollTracker';
import { StepCard } from './StepCard';
import { TrackedView } from './TrackedView';
import { ViewModeSwitch } from './ViewModeSwitch';

interface Props {
  recipe: Recipe;
  scaled: ScaledRecipe;
  scroll: ScrollTracker;
  /** The step to bring to the top. */
  landing: { order?: number | null };
  onGoTo: (link: StepLink | null) => void;
  /** What stands between the introduction and the steps. */
  children: ReactNode;
}

const SCROLL_CHECK_MS = 100;

/** At the foot of the page, far from the thumb that taps Next step. */
function StopCooking({ recipeId }: { recipeId: string }) {
  const isCooking = useSaved(
    ({ dishes, timers }) =>
      !!dishes[recipeId]?.step || timers.some((timer) => timer.recipeId === recipeId),
  );
  if (!isCooking) return null;
  const onPress = () => kitchen.timers.stopCooking(recipeId);
  return (
    <Button variant="plain" title={t('recipe.stopCooking')} onPress={onPress} style={styles.stop} />
  );
}

export function RecipePage({ recipe, scaled, scroll, landing, onGoTo, children }: Props) {
  const surfaces = useSurfaces();
  const { contentContainerStyle, ...page } = usePageProps();
  const viewMode = useSaved(({ settings }) => settings.viewMode);
  const [stepsInView, setStepsInView] = useState<number[]>([]);
  const { steps } = scaled;

  useLayoutEffect(() => scroll.restore(), [scroll, scaled, viewMode]);
  useLayoutEffect(() => {
    if (landing.order) return scroll.scrollTo(stepName(landing.order));
  }, [scroll, landing]);

  function onMoved() {
    const inView = steps
      .map(({ order }) => order)
      .filter((order) => scroll.isInView(stepName(order)));
    if (inView.join() !== stepsInView.join()) setStepsInView(inView);
    if (scroll.hasReached(stepName(steps.length))) kitchen.rewards.markRead(recipe.id);
  }

  return (
    <TrackedView scroll={scroll} name="viewport" style={layout.fill}>
      <ScrollView
        {...page}
        ref={(view) => scroll.setScroller(view)}
        scrollEventThrottle={SCROLL_CHECK_MS}
        onScroll={onMoved}
        // A throttled onScroll can drop the last event.
        onScrollEndDrag={onMoved}
        onMomentumScrollEnd={onMoved}
        onLayout={onMoved}
        onContentSizeChange={onMoved}
      >
        <TrackedView scroll={scroll} name="content" style={contentContainerStyle}>
          <TrackedView scroll={scroll} name="intro">
            <Intro recipe={recipe} scaled={scaled} />
          </TrackedView>
          {children && (
            <TrackedView scroll={scroll} name="ingredients">
              {children}
            </TrackedView>
          )}
          <Section title={t('recipe.steps')}>
            <ViewModeSwitch />
            {steps.map((step) => (
              <TrackedView key={step.order} scroll={scroll} name={stepName(step.order)}>
                <StepCard
                  recipeId={recipe.id}
                  steps={steps}
                  step={step}
                  viewMode={viewMode}
                  inView={stepsInView.includes(step.order)}
                  onGoTo={onGoTo}
                />
              </TrackedView>
            ))}
          </Section>
          <TrackedView scroll={scroll} name="tip">
            <Section title={t('recipe.tip')}>
              <View style={[surfaces.card, layout.padded]}>
                <RichText spans={scaled.finishTip} />
              </View>
            </Section>
          </TrackedView>
          <StopCooking recipeId={recipe.id} />
        </TrackedView>
      </ScrollView>
    </TrackedView>
  );
}

const styles = StyleSheet.create({ stop: { alignSelf: 'center', marginBottom: spacing.md } });
