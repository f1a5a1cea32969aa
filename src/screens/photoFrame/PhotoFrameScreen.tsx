import { lazyCode } from '@/components/layout/lazyCode';
import { lazyScreen } from '@/components/layout/lazyScreen';
import { t } from '@/i18n';
import { withKnownRecipe } from '../errors/withKnownRecipe';

// The camera and the compositor are heavy, and most visits never need them.
export const PhotoFrameScreen = withKnownRecipe(
  lazyScreen(
    lazyCode(() => import('./PhotoCapture')),
    (code) => code.default,
    () => ({ title: t('photo.title') }),
  ),
);
