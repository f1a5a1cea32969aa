import { resolve } from 'node:path';
import type {
  Event,
  InitialNotification,
  Notification,
  NotificationSettings,
  TimestampTrigger,
} from 'react-native-notify-kit';
import type Real from 'react-native-notify-kit';
import * as enums from 'react-native-notify-kit/dist/types/Notification.js';
import * as androidEnums from 'react-native-notify-kit/dist/types/NotificationAndroid.js';
import * as triggerEnums from 'react-native-notify-kit/dist/types/Trigger.js';
import { vi } from 'vitest';

/** The library's own checks of what it is given. They load only once react-native is mocked. */
const loadValidator = async (name: string) =>
  (await import(resolve(`node_modules/react-native-notify-kit/src/validators/${name}.ts`))).default;

/** `others` are the ids of the app's other notifications, which the library lists too. */
export function fakeNotifyKit(isAllowed: () => boolean, others: () => string[], speaker) {
  const system = {
    exactAlarms: true,
    channelBlocked: false,
    inFront: false,
    shown: new Map<string, Notification>(),
    pending: new Map<string, { notification: Notification; trigger: TimestampTrigger; alarm }>(),
  };
  const validators = { notification: null, trigger: null };
  let launchTap: InitialNotification | null = null;
  const observers: Partial<Record<'front' | 'background', (event: Event) => unknown>> = {};
  const { AUTHORIZED, DENIED } = enums.AuthorizationStatus;
  const { ENABLED, DISABLED } = androidEnums.AndroidNotificationSetting;

  function unschedule(id: string) {
    clearTimeout(system.pending.get(id)?.alarm);
    system.pending.delete(id);
  }

  function dismiss(id: string) {
    system.shown.delete(id);
    speaker.end(id);
  }

  function deliver(notification: Notification) {
    const { id, android } = notification;
    system.pending.delete(id);
    system.shown.set(id, notification);
    speaker.play(id, android.loopSound ? Infinity : 29_000);
    void send('DELIVERED', id);
    if (!android.timeoutAfter) return;
    setTimeout(() => {
      if (system.shown.get(id) !== notification) return;
      dismiss(id);
      void send('DISMISSED', id);
    }, android.timeoutAfter);
  }

  const send = (type: keyof typeof enums.EventType, id: string, pressAction?: { id: string }) =>
    observers[system.inFront ? 'front' : 'background']?.({
      type: enums.EventType[type],
      detail: { notification: { id }, pressAction },
    });

  const api = {
    createTriggerNotification: vi.fn<typeof Real.createTriggerNotification>(async (given, when) => {
      const notification = validators.notification(given);
      const trigger = validators.trigger(when);
      unschedule(notification.id);
      const alarm = setTimeout(deliver, trigger.timestamp - Date.now(), notification);
      system.pending.set(notification.id, { notification, trigger, alarm });
      return notification.id;
    }),
    cancelTriggerNotifications: vi.fn<typeof Real.cancelTriggerNotifications>(async (ids) =>
      ids.forEach(unschedule),
    ),
    getTriggerNotificationIds: async () => [...system.pending.keys()],
    createChannel: vi.fn<typeof Real.createChannel>(async ({ id }) => id),
    isChannelBlocked: async () => system.channelBlocked,
    displayNotification: vi.fn<typeof Real.displayNotification>(async (notification) => {
      validators.notification(notification);
      system.shown.set(String(notification.id), notification);
      return String(notification.id);
    }),
    cancelDisplayedNotification: async (id) => dismiss(id),
    cancelDisplayedNotifications: async (ids) => ids.forEach(dismiss),
    getDisplayedNotifications: vi.fn<typeof Real.getDisplayedNotifications>(async () =>
      [...system.shown.keys(), ...others()].map(
        (id) => ({ id, notification: system.shown.get(id) ?? { id } }) as never,
      ),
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
    async load() {
      validators.notification = await loadValidator('validateNotification');
      validators.trigger = await loadValidator('validateTrigger');
      return { ...enums, ...androidEnums, ...triggerEnums, default: api };
    },
    send,
    deliver,
    /** Presses the button with this title on the newest notification, or else the notification. */
    press(title?: string, timerId = '') {
      const { id, android } = [...system.shown.values()].findLast((each) =>
        each.id.includes(timerId),
      );
      const button = android.actions?.find((action) => action.title === title);
      if (android.autoCancel) dismiss(id);
      return send(button ? 'ACTION_PRESS' : 'PRESS', id, (button ?? android).pressAction);
    },
    /** The system drops the app's alarms and notifications, and the library's list of them stays. */
    forceStop() {
      system.pending.forEach(({ alarm }) => clearTimeout(alarm));
      [...system.shown.keys()].forEach(dismiss);
    },
    launchByTap(id: string) {
      launchTap = { notification: { id }, pressAction: { id: 'default' } };
    },
  };
}
