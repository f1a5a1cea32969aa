import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { t } from '@/i18n';

/** Asks before Back, a swipe or a link throws away a shot. */
export function LeaveGuard({ active }: { active: boolean }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => {
    setBlocked(data.action);
    // A screen that lies under others is frozen, and could not ask.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(name, params));
  });
  if (!blocked) return null;
  return (
    <ConfirmDialog
      title={t('photo.leaveTitle')}
      message={t('photo.leaveMessage')}
      confirmTitle={t('log.discard')}
      onConfirm={() => navigation.dispatch(blocked)}
      onDismiss={() => setBlocked(null)}
    />
  );
}
