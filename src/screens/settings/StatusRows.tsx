import { useEffect } from 'react';
import { needsHomeScreen } from '@/application/device';
import { useSession } from '@/application/app';
import { retryPictures, startPictures, usePictureStatus } from '@/application/pictures';
import { Button } from '@/components/common/Button';
import { permissionAction } from '@/components/timers/AlertNotice';
import { t } from '@/i18n';
import { Row } from './Row';

export function NotificationStatus() {
  const permission = useSession((session) => session.permission) ?? 'unasked';
  const action = permission !== 'granted' && permissionAction(permission);
  return (
    <Row
      icon="notifications-outline"
      title={t('settings.notifications')}
      detail={t(`settings.permission.${needsHomeScreen() ? 'needsHomeScreen' : permission}`)}
    >
      {action && <Button variant="outlined" {...action} />}
    </Row>
  );
}

export function PictureStatus() {
  const { ready, total, failed, online } = usePictureStatus();
  // The count is known only once the queue has looked at the files.
  useEffect(startPictures, []);
  const isComplete = ready === total;
  const detail = isComplete
    ? [t('settings.picturesReady', { total })]
    : [
        t('settings.picturesSoFar', { ready, total }),
        failed > 0 && t('settings.picturesFailed', { failed }),
        !online && t('settings.picturesOffline'),
      ];
  return (
    <Row
      icon="cloud-download-outline"
      title={t('settings.pictures')}
      detail={detail.filter(Boolean).join(' ')}
    >
      {!isComplete && (
        <Button variant="outlined" title={t('common.retry')} onPress={retryPictures} />
      )}
    </Row>
  );
}
