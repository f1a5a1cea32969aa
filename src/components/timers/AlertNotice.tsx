import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { needsHomeScreen } from '@/application/device';
import { app, useSaved, useSession } from '@/application/app';
import type { SessionState } from '@/application/session';
import { t } from '@/i18n';
import { Notice } from '../common/Notice';

/** The way to turn alerts on, where the app has one. */
export function permissionAction(
  permission: Exclude<SessionState['permission'], 'granted' | null>,
) {
  const onPress = () => void app.alerts.enable();
  if (permission === 'unasked') return { title: t('timers.allowAlerts'), onPress };
  return app.alerts.canOpenSettings ? { title: t('common.openSettings'), onPress } : undefined;
}

/**
 * Warns that background alerts may be missing, late or silent, with a button to fix it where
 * possible.
 */
export function useAlertNotice(hasTimers: boolean): ComponentProps<typeof Notice> | null {
  const explained = useSaved(({ settings }) => settings.silentSwitchExplained);
  const permission = useSession((session) => session.permission);
  const failing = useSession((session) => session.alertsFailing);
  if (!hasTimers || permission === null) return null;

  if (permission !== 'granted' && permission !== 'ringerOnly') {
    const action = permissionAction(permission);
    const inBrowser = needsHomeScreen() ? 'needsHomeScreen' : 'blockedInBrowser';
    // iOS asks for alarms and notifications separately, so one of them may be allowed already.
    const isHalfAsked = permission === 'unasked' && Platform.OS === 'ios';
    const off = isHalfAsked ? 'unaskedOnIos' : action ? 'off' : inBrowser;
    const cause = permission === 'inexact' || permission === 'muted' ? permission : off;
    return { icon: 'notifications-off-outline', message: t(`timers.notice.${cause}`), action };
  }
  if (failing) return { urgent: true, message: t('timers.notice.failing') };
  if (permission !== 'ringerOnly' || explained) return null;
  const onPress = () => app.setSettings({ silentSwitchExplained: true });
  return {
    message: t('timers.notice.silentSwitch'),
    action: { title: t('common.gotIt'), onPress },
  };
}

export function AlertNotice() {
  const hasTimers = useSaved(({ timers }) => timers.length > 0);
  const notice = useAlertNotice(hasTimers);
  return notice && <Notice {...notice} />;
}
