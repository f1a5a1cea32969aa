import type { ComponentType } from 'react';
import { findRecipe } from '@/content/cookbook';
import type { Recipe } from '@/domain/recipe';
import { NotFoundScreen } from './NotFoundScreen';

/** Looks up the recipe that a screen's address names. Each recipe gets a fresh screen. */
export const withRecipe = <Props extends { route: { params: { id: string } } }>(
  Content: ComponentType<Props & { recipe: Recipe }>,
) =>
  function RecipeLookUp(props: Props) {
    const recipe = findRecipe(props.route.params.id);
    return recipe ? <Content key={recipe.id} {...props} recipe={recipe} /> : <NotFoundScreen />;
  };
