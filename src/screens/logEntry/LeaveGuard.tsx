import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { t } from '@/i18n';

/** Asks before Back, a swipe or a link throws away an entry. */
export function LeaveGuard({ active }: { active: boolean }) {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setBlocked(data.action));
  if (!blocked) return null;
  return (
    <ConfirmDialog
      title={t('log.leaveTitle')}
      message={t('log.leaveMessage')}
      confirmTitle={t('log.discard')}
      onConfirm={() => navigation.dispatch(blocked)}
      onDismiss={() => setBlocked(null)}
    />
  );
}
