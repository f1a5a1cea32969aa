import type {
  Event,
  InitialNotification,
  Notification,
  NotificationSettings,
} from 'react-native-notify-kit';
import type Real from 'react-native-notify-kit';
import * as enums from 'react-native-notify-kit/dist/types/Notification.js';
import * as androidEnums from 'react-native-notify-kit/dist/types/NotificationAndroid.js';
import { vi } from 'vitest';

/** `others` are the ids of the app's other notifications, which the library lists too. */
export function fakeNotifyKit(isAllowed: () => boolean, others: () => string[]) {
  const system = {
    exactAlarms: true,
    channelBlocked: false,
    shown: new Map<string, Notification>(),
  };
  let launchTap: InitialNotification | null = null;
  const observers: Partial<Record<'front' | 'background', (event: Event) => unknown>> = {};
  const { AUTHORIZED, DENIED } = enums.AuthorizationStatus;
  const { ENABLED, DISABLED } = androidEnums.AndroidNotificationSetting;

  const api = {
    createChannel: vi.fn<typeof Real.createChannel>(async ({ id }) => id),
    isChannelBlocked: async () => system.channelBlocked,
    displayNotification: vi.fn<typeof Real.displayNotification>(async (notification) => {
      if (Number(notification.android?.timeoutAfter) <= 0) throw new Error('Invalid timeout');
      system.shown.set(String(notification.id), notification);
      return String(notification.id);
    }),
    cancelDisplayedNotification: async (id) => void system.shown.delete(id),
    getDisplayedNotifications: vi.fn<typeof Real.getDisplayedNotifications>(async () =>
      [...system.shown.keys(), ...others()].map((id) => ({ id, notification: { id } }) as never),
    ),
    getNotificationSettings: async () =>
      ({
        authorizationStatus: isAllowed() ? AUTHORIZED : DENIED,
        android: { alarm: system.exactAlarms ? ENABLED : DISABLED },
      }) as NotificationSettings,
    onBackgroundEvent: (observer) => void (observers.background = observer),
    onForegroundEvent(observer) {
      observers.front = observer;
      return () => delete observers.front;
    },
    async getInitialNotification() {
      const tap = launchTap;
      launchTap = null;
      return tap;
    },
    openAlarmPermissionSettings: vi.fn<typeof Real.openAlarmPermissionSettings>(),
    openNotificationSettings: vi.fn<typeof Real.openNotificationSettings>(),
  } satisfies Partial<typeof Real>;

  return {
    system,
    api,
    module: { ...enums, ...androidEnums, default: api },
    send: (to: keyof typeof observers, type: keyof typeof enums.EventType, id: string) =>
      observers[to]?.({ type: enums.EventType[type], detail: { notification: { id } } }),
    launchByTap(id: string) {
      launchTap = { notification: { id }, pressAction: { id: 'default' } };
    },
  };
}
