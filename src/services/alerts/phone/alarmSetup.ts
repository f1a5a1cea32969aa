import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n';

/** Android fixes a channel's sound when it is made, so a new sound needs a new id. */
export const ALARM_CHANNEL = 'timer-alarm-1';
export const ALARM_CATEGORY = 'timerAlarm';
export const ALARM_SOUND = 'timer_alert.wav';
/** A few seconds only, since AlarmKit's Stop cannot end a notification's sound. */
export const BACKSTOP_SOUND = 'timer_backstop.wav';
export const ALARM_VIBRATION = [0, 600, 300, 600, 300, 600, 300, 600];
export const ALARM_BUTTONS = ['stop', 'extend'] as const;

export const alarmButton = (id?: string) => ALARM_BUTTONS.find((button) => button === id);

/** Registers the alarm's buttons and channel. Repeating it keeps what the user has changed. */
export async function setUpAlarms(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    ALARM_CATEGORY,
    ALARM_BUTTONS.map((button) => ({
      identifier: button,
      buttonTitle: t(`timers.moves.${button}`),
      // Otherwise a killed app never hears the press, and the repeats go on.
      options: { opensAppToForeground: true },
    })),
  );
  if (Platform.OS !== 'android') return;

  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL, {
    name: t('alerts.alarmChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: ALARM_SOUND,
    // Alarm volume, which stays on when the ringer is off.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
  });
}
