import { statSync } from 'node:fs';
import type * as Real from 'expo-notifications';
import * as channelEnums from 'expo-notifications/build/NotificationChannelManager.types';
import { IosAuthorizationStatus } from 'expo-notifications/build/NotificationPermissions.types';
import { vi } from 'vitest';

export type Os = 'ios' | 'android';
export type Consent = 'unasked' | 'allowed' | 'refused' | 'provisional' | 'noBanners' | 'noSound';

type Input = Real.NotificationRequestInput;

/** The files hold eight bytes a millisecond. */
const soundMs = (name) => statSync(`assets/sounds/${name}`).size / 8;

const toRequest = ({ identifier, content }: Input) =>
  ({ identifier, content }) as Real.NotificationRequest;

const toNotification = (input: Input) => ({ date: Date.now(), request: toRequest(input) });

/** The answers of the library's native side. Android's are those of version 13 and later. */
function permissionResponse(os: Os, consent: Consent) {
  if (os === 'android') {
    return { status: consent === 'allowed' ? 'granted' : 'denied', canAskAgain: true };
  }
  const { NOT_DETERMINED, AUTHORIZED, DENIED, PROVISIONAL } = IosAuthorizationStatus;
  const status = {
    unasked: NOT_DETERMINED,
    allowed: AUTHORIZED,
    noBanners: AUTHORIZED,
    noSound: AUTHORIZED,
    refused: DENIED,
    provisional: PROVISIONAL,
  }[consent];
  return {
    ios: {
      status,
      allowsAlert: consent === 'allowed' || consent === 'noSound',
      allowsSound: consent !== 'noSound',
    },
  };
}

/** The system's notification centre behind expo-notifications. It runs on Vitest's fake clock. */
export function fakeNotifications(os: Os, speaker) {
  const system = {
    consent: 'allowed' as Consent,
    answer: 'allowed' as Consent,
    inFront: false,
    pending: new Map<string, { input: Input; alarm: ReturnType<typeof setTimeout> }>(),
    shown: new Map<string, Input>(),
    channels: new Map<string, Real.NotificationChannelInput>(),
  };
  let handler: Real.NotificationHandler | null = null;
  let tapListener: ((response: Real.NotificationResponse) => void) | undefined;
  let lastTap: Real.NotificationResponse | null = null;

  async function deliver(id: string, input: Input) {
    system.pending.delete(id);
    const behaviour = system.inFront
      ? await handler?.handleNotification(toNotification(input))
      : { shouldShowList: true, shouldPlaySound: true };
    if (behaviour?.shouldShowList) system.shown.set(id, input);
    if (behaviour?.shouldPlaySound) speaker.play(id, soundMs(input.content.sound));
  }

  function dismiss(id: string) {
    system.shown.delete(id);
    speaker.end(id);
  }

  function unschedule(id: string) {
    clearTimeout(system.pending.get(id)?.alarm);
    system.pending.delete(id);
  }

  const getPermissions = async () =>
    permissionResponse(os, system.consent) as Real.NotificationPermissionsStatus;

  const module = {
    // The file of these two enums imports native code.
    SchedulableTriggerInputTypes: { DATE: 'date' } as typeof Real.SchedulableTriggerInputTypes,
    AndroidNotificationPriority: { MAX: 'max' } as typeof Real.AndroidNotificationPriority,
    ...channelEnums,
    IosAuthorizationStatus,
    scheduleNotificationAsync: vi.fn<typeof Real.scheduleNotificationAsync>(async (input) => {
      const id = String(input.identifier);
      const date = Number((input.trigger as Real.DateTriggerInput).date);
      const delay = (os === 'ios' ? Math.floor(date / 1000) * 1000 : date) - Date.now();
      if (delay <= 0 && os === 'ios') throw new Error('The interval must be greater than 0');
      unschedule(id);
      if (delay > 0)
        system.pending.set(id, { input, alarm: setTimeout(deliver, delay, id, input) });
      return id;
    }),
    cancelScheduledNotificationAsync: vi.fn<typeof Real.cancelScheduledNotificationAsync>(
      async (id) => unschedule(id),
    ),
    dismissNotificationAsync: vi.fn<typeof Real.dismissNotificationAsync>(async (id) =>
      dismiss(id),
    ),
    getAllScheduledNotificationsAsync: async () =>
      [...system.pending.values()].map(({ input }) => toRequest(input)),
    getPresentedNotificationsAsync: async () => [...system.shown.values()].map(toNotification),
    setNotificationCategoryAsync: vi.fn<typeof Real.setNotificationCategoryAsync>(),
    async setNotificationChannelAsync(id, channel) {
      // A channel that exists keeps the user's settings.
      if (!system.channels.has(id)) system.channels.set(id, channel);
      return null;
    },
    getNotificationChannelAsync: async (id) =>
      (system.channels.get(id) as Real.NotificationChannel | undefined) ?? null,
    getPermissionsAsync: getPermissions,
    requestPermissionsAsync() {
      if (system.consent === 'unasked') system.consent = system.answer;
      return getPermissions();
    },
    setNotificationHandler: (next) => void (handler = next),
    addNotificationResponseReceivedListener(listener) {
      tapListener = listener;
      return { remove: () => (tapListener = undefined) };
    },
    getLastNotificationResponse: () => lastTap,
    clearLastNotificationResponse: () => void (lastTap = null),
  } satisfies Partial<typeof Real>;

  /** Presses the newest notification, or one of its buttons. Returns the telling of the app. */
  function take(actionIdentifier = 'expo.modules.notifications.actions.DEFAULT', timerId = '') {
    const newest = [...system.shown.values()].findLast(({ identifier }) =>
      identifier.includes(timerId),
    );
    if (!newest) throw new Error('No notification is shown');
    dismiss(newest.identifier);
    return () => {
      lastTap = { actionIdentifier, notification: toNotification(newest) };
      return tapListener?.(lastTap);
    };
  }

  return {
    system,
    module,
    take,
    detach() {
      handler = null;
      tapListener = undefined;
    },
  };
}
