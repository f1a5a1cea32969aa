import { memo, useLayoutEffect, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { servingsOf } from '@/application/dishes';
import { kitchen, useSaved } from '@/application/kitchen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { usePageProps } from '@/components/layout/Page';
import type { Recipe } from '@/domain/recipe';
import { scaleRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { layout } from '@/theme';
import { AmountText } from './AmountText';
import { Ingredients } from './Ingredients';
import { Intro } from './Intro';
import { StepCard } from './StepCard';
import type { Place } from './usePlace';

const SCROLL_CHECK_MS = 100;

interface Props {
  recipe: Recipe;
  place: Place;
}

export const RecipeBody = memo(function RecipeBody({ recipe, place }: Props) {
  const servings = useSaved((state) => servingsOf(state, recipe));
  const measures = useSaved(({ settings }) => settings.measures);
  const viewMode = useSaved(({ settings }) => settings.viewMode);
  const scaled = useMemo(
    () => scaleRecipe(recipe, servings, measures),
    [recipe, servings, measures],
  );
  const { contentContainerStyle, ...page } = usePageProps();

  useLayoutEffect(place.restore, [place, servings, viewMode]);

  function markReadIfReached() {
    if (place.hasReached(`step-${recipe.steps.length}`)) kitchen.rewards.markRead(recipe.id);
  }

  return (
    <View ref={place.mark('viewport')} collapsable={false} style={layout.fill}>
      <ScrollView
        {...page}
        ref={place.setScroller}
        scrollEventThrottle={SCROLL_CHECK_MS}
        onScroll={markReadIfReached}
        onLayout={markReadIfReached}
        onContentSizeChange={markReadIfReached}
      >
        <View ref={place.mark('content')} style={contentContainerStyle}>
          <View ref={place.mark('intro')}>
            <Intro recipe={recipe} />
          </View>
          <View ref={place.mark('ingredients')}>
            <Ingredients recipe={recipe} lines={scaled.ingredients} />
          </View>
          <View ref={place.mark('tools')}>
            <Section title={t('recipe.tools')}>
              <Text style={[layout.card, layout.padded]}>{scaled.tools.join('\n')}</Text>
            </Section>
          </View>
          <Section title={t('recipe.steps')}>
            {scaled.steps.map(({ step, ...texts }) => (
              <View key={step.order} ref={place.mark(`step-${step.order}`)}>
                <StepCard
                  recipe={recipe}
                  step={step}
                  spans={texts[viewMode]}
                  compact={viewMode === 'compact'}
                />
              </View>
            ))}
          </Section>
          <View ref={place.mark('tip')}>
            <Section title={t('recipe.tip')}>
              <View style={[layout.card, layout.padded]}>
                <AmountText spans={scaled.finishTip} />
              </View>
            </Section>
          </View>
        </View>
      </ScrollView>
    </View>
  );
});
