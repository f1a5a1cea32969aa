import { memo, useDeferredValue } from 'react';
import { ScrollView } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { usePageProps } from '@/components/layout/Page';
import { layout } from '@/theme';
import { Block } from './Block';
import { Ingredients } from './Ingredients';
import { Intro } from './Intro';
import { Method } from './Method';
import type { PageProps } from './place';

type Props = PageProps & { atOnce: boolean };

const SCROLL_CHECK_MS = 100;

/** The steps are below the fold, so they wait for the first paint unless one was asked for. */
const LateMethod = ({ atOnce, ...props }: Props) =>
  useDeferredValue(true, atOnce) && <Method {...props} />;

export const RecipeBody = memo(function RecipeBody(props: Props) {
  const { recipe, place } = props;
  const { contentContainerStyle, ...page } = usePageProps();

  function markReadIfReached() {
    if (place.hasReached(`step-${recipe.steps.length}`)) kitchen.rewards.markRead(recipe.id);
  }

  return (
    <Block place={place} name="viewport" style={layout.fill}>
      <ScrollView
        {...page}
        ref={(view) => place.setScroller(view)}
        scrollEventThrottle={SCROLL_CHECK_MS}
        onScroll={markReadIfReached}
        onLayout={markReadIfReached}
        onContentSizeChange={markReadIfReached}
      >
        <Block place={place} name="content" style={contentContainerStyle}>
          <Block place={place} name="intro">
            <Intro recipe={recipe} />
          </Block>
          <Block place={place} name="ingredients">
            <Ingredients recipe={recipe} place={place} />
          </Block>
          <LateMethod {...props} />
        </Block>
      </ScrollView>
    </Block>
  );
});
