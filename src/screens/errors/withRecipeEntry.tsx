import type { ComponentType } from 'react';
import { findRecipeEntry } from '@/content/recipeIndex';
import { NotFoundScreen } from './NotFoundScreen';

/** Looks up the recipe that a screen's address names. Each recipe gets a fresh screen. */
export const withRecipeFrom =
  <Found extends { id: string }>(find: (id: string) => Found | undefined) =>
  <Props extends { route: { params: { id: string } } }>(
    Content: ComponentType<Props & { recipe: Found }>,
  ) =>
    function RecipeLookUp(props: Props) {
      const recipe = find(props.route.params.id);
      return recipe ? <Content key={recipe.id} {...props} recipe={recipe} /> : <NotFoundScreen />;
    };

/** For a screen that needs no ingredients or steps, and so need not load the cookbook. */
export const withRecipeEntry = withRecipeFrom(findRecipeEntry);
