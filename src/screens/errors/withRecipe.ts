import { findRecipe } from '@/content/cookbook';
import { withRecipeFrom } from './withRecipeEntry';

export const withRecipe = withRecipeFrom(findRecipe);
