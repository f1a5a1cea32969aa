import { useState } from 'react';
import { useStore } from 'zustand';
import { backups } from '@/application/backup';
import { app, useSaved } from '@/application/app';
import { Touchable } from '@/components/common/Touchable';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { t } from '@/i18n';
import { Row } from './Row';

const ICONS = { save: 'share-outline', restore: 'folder-open-outline' } as const;

export function BackupRow({ job }: { job: keyof typeof ICONS }) {
  const running = useStore(backups.running);
  const count = useSaved(({ drafts }) => (job === 'save' ? Object.keys(drafts).length : 0));
  const about = count > 0 ? t('backup.leavesOut', { count }) : t(`backup.${job}.about`);
  return (
    <Touchable disabled={!!running} onPress={backups[job]}>
      <Row
        icon={ICONS[job]}
        title={t(`backup.${job}.title`)}
        detail={running === job ? t(`backup.${job}.running`) : about}
      />
    </Touchable>
  );
}

async function reset() {
  if (await app.log.resetProgress()) app.toasts.show(t('settings.resetDone'));
  else app.toasts.show(t('settings.resetFailed'), 'error');
}

export function ResetRow() {
  const running = useStore(backups.running);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Touchable disabled={!!running} onPress={() => setAsking(true)}>
        <Row icon="trash-outline" title={t('settings.reset')} />
      </Touchable>
      {isAsking && (
        <ConfirmDialog
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmTitle={t('settings.resetConfirm')}
          onConfirm={reset}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
