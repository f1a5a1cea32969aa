import { Linking, Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/layout/Page';
import { t } from '@/i18n';

export type CameraFault = 'refused' | 'busy' | 'stopped';

export function CameraFaultPage({ fault, onRetry }: { fault: CameraFault; onRetry: () => void }) {
  const isRefused = fault === 'refused';
  const inBrowser = Platform.OS === 'web';
  const message = [
    t(`photo.camera.${fault}.message`),
    isRefused && inBrowser && t('photo.allowInBrowser'),
  ];
  return (
    <Page>
      <EmptyState
        icon="camera-outline"
        title={t(`photo.camera.${fault}.title`)}
        message={message.filter(Boolean).join(' ')}
      >
        {isRefused && !inBrowser ? (
          <Button title={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        ) : (
          <Button title={t('errors.tryAgain')} onPress={onRetry} />
        )}
      </EmptyState>
    </Page>
  );
}
