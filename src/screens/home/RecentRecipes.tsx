import { useSaved } from '@/application/app';
import { Section } from '@/components/common/Section';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { findRecipeEntry } from '@/content/recipeIndex';
import { recentlyOpened } from '@/domain/progress/progress';
import { t } from '@/i18n';

const MOST_SHOWN = 3;

export function RecentRecipes() {
  const progress = useSaved((state) => state.progress);
  const recent = recentlyOpened(progress)
    .flatMap((id) => findRecipeEntry(id) ?? [])
    .slice(0, MOST_SHOWN);
  if (recent.length === 0) return null;
  return (
    <Section title={t('home.recent')}>
      {recent.map((recipe) => (
        <RecipeRow key={recipe.id} recipe={recipe} />
      ))}
    </Section>
  );
}
