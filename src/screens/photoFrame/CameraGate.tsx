import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/i18n';
import { PhotoCapture } from './PhotoCapture';

const IN_BROWSER = Platform.OS === 'web';

/** Asks for the camera at first need, and says why if it is refused. */
export default function CameraGate({ onAttached }: { onAttached: () => void }) {
  const [permission, request, refresh] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => subscription.remove();
  }, [refresh]);

  if (permission?.granted) return <PhotoCapture onAttached={onAttached} />;
  const message = IN_BROWSER
    ? `${t('photo.cameraOff')} ${t('photo.allowInBrowser')}`
    : t('photo.cameraOff');
  return (
    <Screen title={t('photo.title')}>
      {permission && (
        <Page>
          <EmptyState icon="camera-outline" title={t('photo.cameraOffTitle')} message={message}>
            {IN_BROWSER ? (
              <Button title={t('errors.tryAgain')} onPress={request} />
            ) : (
              <Button title={t('common.openSettings')} onPress={() => Linking.openSettings()} />
            )}
          </EmptyState>
        </Page>
      )}
    </Screen>
  );
}
