import { useState, type ComponentType } from 'react';
import { app } from '@/application/app';
import { findRecipeEntry } from '@/content/recipeIndex';
import { NotFoundScreen } from './NotFoundScreen';

/** An unsaved entry can still be finished after its recipe has left the book. */
const isKnown = (id: string) =>
  !!findRecipeEntry(id) || Object.keys(app.saved.getState().drafts).includes(id);

/** Shows "not found" in place of a log screen whose address names no recipe. */
export const withKnownRecipe = <Props extends { route: { params: { id: string } } }>(
  Content: ComponentType<Props>,
) =>
  function KnownRecipe(props: Props) {
    const [isFound] = useState(() => isKnown(props.route.params.id));
    return isFound ? <Content {...props} /> : <NotFoundScreen />;
  };
