import { lazyScreen } from '@/components/layout/lazyScreen';
import { t } from '@/i18n';
import { withRecipeEntry } from '../errors/withRecipeEntry';

// The camera and the compositor are heavy, and most visits never need them.
export const PhotoFrameScreen = withRecipeEntry(
  lazyScreen(
    () => import('./PhotoCapture'),
    () => ({ title: t('photo.title') }),
  ),
);
