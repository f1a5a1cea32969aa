import { useEffect } from 'react';
// The camera's bundle uses these too, so they must be in the first bundle.
import '@/components/common/usePhotoUri';
import '@/components/layout/ConfirmDialog';
import { lazyCode } from '@/components/layout/lazyCode';
import { lazyScreen } from '@/components/layout/lazyScreen';
import { findRecipeEntry } from '@/content/recipeIndex';
import { t } from '@/i18n';

/** Lets the first screen's pictures and fonts be asked for first. */
const FETCH_DELAY_MS = 100;

const code = lazyCode(() => import('./screens'));

/** Fetches the late screens ahead of the first tap, and again on reconnecting if that failed. */
export function useFetchLateScreens() {
  useEffect(() => {
    const timeout = setTimeout(code.load, FETCH_DELAY_MS);
    window.addEventListener('online', code.load);
    return () => {
      clearTimeout(timeout);
      window.removeEventListener('online', code.load);
    };
  }, []);
}

export const LogEntryScreen = lazyScreen(
  code,
  (screens) => screens.LogEntryScreen,
  () => ({ title: t('log.entryTitle') }),
);

export const ProgressScreen = lazyScreen(
  code,
  (screens) => screens.ProgressScreen,
  () => ({ tab: 'Progress', title: t('tabs.Progress') }),
);

export const RecipeScreen = lazyScreen(
  code,
  (screens) => screens.RecipeScreen,
  ({ route }) => ({ title: findRecipeEntry(route.params.id)?.title ?? t('errors.notFound') }),
);

export const RecipeListScreen = lazyScreen(
  code,
  (screens) => screens.RecipeListScreen,
  () => ({ tab: 'Recipes', title: t('tabs.Recipes') }),
);

export const PrivacyScreen = lazyScreen(
  code,
  (screens) => screens.PrivacyScreen,
  () => ({ title: t('privacy.title') }),
);

export const SettingsScreen = lazyScreen(
  code,
  (screens) => screens.SettingsScreen,
  () => ({ title: t('settings.title') }),
);

export const ShoppingScreen = lazyScreen(
  code,
  (screens) => screens.ShoppingScreen,
  () => ({ title: t('shopping.title') }),
);
