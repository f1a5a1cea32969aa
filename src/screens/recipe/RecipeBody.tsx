import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { usePageProps } from '@/components/layout/Page';
import type { Recipe } from '@/domain/recipe';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { layout, useSurfaces } from '@/theme';
import { Ingredients } from './Ingredients';
import { Intro } from './Intro';
import { RichText } from './RichText';
import type { ScrollTracker } from './scrollTracker';
import { StepCard } from './StepCard';
import { TrackedView } from './TrackedView';

interface Props {
  recipe: Recipe;
  scaled: ScaledRecipe;
  scroll: ScrollTracker;
}

const SCROLL_CHECK_MS = 100;

export function RecipeBody({ recipe, scaled, scroll }: Props) {
  const surfaces = useSurfaces();
  const { contentContainerStyle, ...page } = usePageProps();
  const viewMode = useSaved(({ settings }) => settings.viewMode);
  useLayoutEffect(() => scroll.restore(), [scroll, scaled, viewMode]);

  function markReadIfReached() {
    if (scroll.hasReached(`step-${recipe.steps.length}`)) kitchen.rewards.markRead(recipe.id);
  }

  return (
    <TrackedView scroll={scroll} name="viewport" style={layout.fill}>
      <ScrollView
        {...page}
        ref={(view) => scroll.setScroller(view)}
        scrollEventThrottle={SCROLL_CHECK_MS}
        onScroll={markReadIfReached}
        // A throttled onScroll can drop the last event.
        onScrollEndDrag={markReadIfReached}
        onMomentumScrollEnd={markReadIfReached}
        onLayout={markReadIfReached}
        onContentSizeChange={markReadIfReached}
      >
        <TrackedView scroll={scroll} name="content" style={contentContainerStyle}>
          <TrackedView scroll={scroll} name="intro">
            <Intro recipe={recipe} />
          </TrackedView>
          <TrackedView scroll={scroll} name="ingredients">
            <Ingredients recipe={recipe} lines={scaled.ingredients} scroll={scroll} />
          </TrackedView>
          <TrackedView scroll={scroll} name="tools">
            <Section title={t('recipe.tools')}>
              <Text style={[surfaces.card, layout.padded]}>{scaled.tools.join('\n')}</Text>
            </Section>
          </TrackedView>
          <Section title={t('recipe.steps')}>
            {scaled.steps.map((step) => (
              <TrackedView key={step.order} scroll={scroll} name={`step-${step.order}`}>
                <StepCard
                  recipe={recipe}
                  step={step}
                  spans={step[viewMode]}
                  compact={viewMode === 'compact'}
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
        </TrackedView>
      </ScrollView>
    </TrackedView>
  );
}
