import { memo, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { usePageProps } from '@/components/layout/Page';
import { layout } from '@/theme';
import { Ingredients } from './Ingredients';
import { Intro } from './Intro';
import { Method, type Props } from './Method';

const SCROLL_CHECK_MS = 100;

/** The steps are below the fold, so they wait for the first paint unless one was asked for. */
function LateMethod({ atOnce, ...props }: Props & { atOnce: boolean }) {
  const [isDrawn, setDrawn] = useState(atOnce);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn && <Method {...props} />;
}

export const RecipeBody = memo(function RecipeBody(props: Props & { atOnce: boolean }) {
  const { recipe, place } = props;
  const { contentContainerStyle, ...page } = usePageProps();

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
            <Ingredients recipe={recipe} place={place} />
          </View>
          <LateMethod {...props} />
        </View>
      </ScrollView>
    </View>
  );
});
