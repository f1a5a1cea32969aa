import { useState } from 'react';
import { app } from '@/application/app';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { t } from '@/i18n';

export function DiscardButton({ recipeId }: { recipeId: string }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button variant="plain" title={t('log.discard')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('log.discardTitle')}
          message={t('log.discardMessage')}
          confirmTitle={t('log.discard')}
          onConfirm={() => app.drafts.discard(recipeId)}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
