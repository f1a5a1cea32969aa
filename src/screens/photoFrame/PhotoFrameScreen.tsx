import { lazy, Suspense } from 'react';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { withRecipe } from '../errors/withRecipe';

// The camera and the compositor weigh as much as the rest of the app, so they load on first use.
const CameraGate = lazy(() => import('./CameraGate'));

export const PhotoFrameScreen = withRecipe<ScreenProps<'PhotoFrame'>>(({ navigation, recipe }) => (
  <Suspense fallback={<Screen title={t('photo.title')}>{null}</Screen>}>
    <CameraGate onAttached={() => navigation.popTo('LogEntry', { id: recipe.id })} />
  </Suspense>
));
