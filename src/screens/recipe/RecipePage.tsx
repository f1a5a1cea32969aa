import { useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { app, useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { useIsPastFirstRender } from '@/components/common/useIsPastFirstRender';
import { usePageProps } from '@/components/layout/Page';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';
import { layout, size, spacing, useSurfaces } from '@/theme';
import { Intro } from './Intro';
import { RichText } from './RichText';
import { stepName, type ScrollTracker } from './scrollTracker';
import { StepCard } from './StepCard';
import { TrackedView } from './TrackedView';
import type { ShownDish } from './useDish';
import { ViewModeSwitch } from './ViewModeSwitch';

interface Props {
  dish: ShownDish;
  scroll: ScrollTracker;
  /** False while the steps are below the fold, where they can come a moment later. */
  needsSteps: boolean;
  /** What stands between the introduction and the steps. */
  children: ReactNode;
}

const SCROLL_CHECK_MS = 100;

export function RecipePage({ dish, scroll, needsSteps, children }: Props) {
  const surfaces = useSurfaces();
  const { contentContainerStyle, ...page } = usePageProps();
  const viewMode = useSaved(({ settings }) => settings.viewMode);
  const { recipe, scaled, route, place } = dish;
  const hasTimers = useSaved(({ timers }) => timers.some(({ recipeId }) => recipeId === recipe.id));
  const isCooking = !!place || hasTimers;
  const { height } = useWindowDimensions();
  const [inView, setInView] = useState(['intro']);
  const hasSteps = useIsPastFirstRender() || needsSteps;
  const { steps } = scaled;

  useLayoutEffect(() => scroll.restore(), [scroll, scaled, viewMode, place?.round]);

  function onMoved() {
    const names = scroll.updateVisibleBlocks();
    if (names.join() !== inView.join()) setInView(names);
    if (scroll.hasReached(stepName(steps.length))) app.rewards.markRead(recipe.id);
  }

  function onScrolled() {
    scroll.unpinIfScrolled();
    onMoved();
  }

  function onResized() {
    scroll.restore();
    onMoved();
  }

  const cards = steps.map((step) => (
    <TrackedView key={step.order} scroll={scroll} name={stepName(step.order)}>
      <StepCard
        dish={dish}
        order={step.order}
        viewMode={viewMode}
        inView={inView.includes(stepName(step.order))}
        scroll={scroll}
      />
    </TrackedView>
  ));

  return (
    <TrackedView scroll={scroll} name="viewport" style={layout.fill}>
      <ScrollView
        {...page}
        ref={(view) => scroll.setScroller(view)}
        scrollEventThrottle={SCROLL_CHECK_MS}
        onScroll={onScrolled}
        // A throttled onScroll can drop the last event.
        onScrollEndDrag={onScrolled}
        onMomentumScrollEnd={onScrolled}
        onLayout={onMoved}
        onContentSizeChange={onResized}
      >
        <TrackedView scroll={scroll} name="content" style={contentContainerStyle}>
          <TrackedView scroll={scroll} name="intro">
            <Intro recipe={recipe} scaled={scaled} inView={inView.includes('intro')} />
          </TrackedView>
          {children && (
            <TrackedView scroll={scroll} name="ingredients">
              {children}
            </TrackedView>
          )}
          {hasSteps && (
            <Section title={t('recipe.steps')}>
              <ViewModeSwitch />
              {cards.slice(0, -1)}
              {/* Tall enough for the last step to come to the top. */}
              <View style={[layout.stack, isCooking && { minHeight: height - size.header * 2 }]}>
                {cards.at(-1)}
                <TrackedView scroll={scroll} name="tip">
                  <Section title={t('recipe.tip')}>
                    <View style={[surfaces.card, layout.padded]}>
                      <RichText spans={scaled.finishTip} />
                    </View>
                  </Section>
                </TrackedView>
                {isCooking && (
                  <View style={[layout.wrap, styles.ending]}>
                    <Button
                      variant="plain"
                      title={t('recipe.stopCooking')}
                      onPress={() => app.cooking.stopCooking(recipe.id)}
                    />
                    {place && place !== route.at(-1) && (
                      <Button
                        variant="plain"
                        title={t('recipe.madeThis')}
                        onPress={() => openLogEntry(recipe.id)}
                      />
                    )}
                  </View>
                )}
              </View>
            </Section>
          )}
        </TrackedView>
      </ScrollView>
    </TrackedView>
  );
}

const styles = StyleSheet.create({
  // At the foot of the page, far from the thumb that taps Next step.
  ending: { justifyContent: 'space-between', marginBottom: spacing.md },
});
