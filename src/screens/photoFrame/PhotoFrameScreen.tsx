import { lazyCode } from '@/components/layout/lazyCode';
import { lazyScreen } from '@/components/layout/lazyScreen';
import { t } from '@/i18n';
import { withRecipeEntry } from '../errors/withRecipeEntry';

// The camera and the compositor are heavy, and most visits never need them.
export const PhotoFrameScreen = withRecipeEntry(
  lazyScreen(
    lazyCode(() => import('./PhotoCapture')),
    (code) => code.default,
    () => ({ title: t('photo.title') }),
  ),
);
