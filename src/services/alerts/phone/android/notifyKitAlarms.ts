import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';
import { ANDROID_OFFSETS_SEC } from '@/domain/timers/alertRepeats';
import { t } from '@/i18n';
import { ALARM_BUTTONS, ALARM_CHANNEL, ALARM_SOUND } from '../alarmSetup';
import { repeatingAlarms } from '../repeatingAlarms';
import { appearance, escapeHtml } from './appearance';

const GAP_MS = 1000;

/**
 * Android's alarm. Its sound loops, but opening the shade or any other sound ends the loop, so it
 * also repeats.
 */
export const notifyKitAlarms = repeatingAlarms({
  name: 'notifyKit',
  offsetsSec: ANDROID_OFFSETS_SEC,
  post: (id, alarm, timestamp, nextTime) =>
    notifee.createTriggerNotification(
      {
        id,
        title: escapeHtml(alarm.label),
        body: escapeHtml(alarm.body),
        android: {
          ...appearance,
          channelId: ALARM_CHANNEL,
          // From Android 15, only this category sounds on silent and on vibrate.
          category: AndroidCategory.ALARM,
          // From Android 16, an app's second ungrouped notification is silenced.
          groupId: `alarm:${alarm.timerId}`,
          loopSound: true,
          lightUpScreen: true,
          // Each repeat times out before the next comes, and the last rings until it is stopped.
          ...(nextTime && { timeoutAfter: nextTime - timestamp - GAP_MS }),
          // With no `launchActivity`, a button neither opens the app nor asks for an unlock.
          actions: ALARM_BUTTONS.map((button) => ({
            title: t(`timers.moves.${button}`),
            pressAction: { id: button },
          })),
          // For Android 7, which has no channels.
          sound: ALARM_SOUND.replace('.wav', ''),
          importance: AndroidImportance.HIGH,
        },
      },
      { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    ),
  unschedule: (ids) => notifee.cancelTriggerNotifications(ids),
  dismiss: (ids) => notifee.cancelDisplayedNotifications(ids),
  pendingIds: () => notifee.getTriggerNotificationIds(),
  shownIds: async () => (await notifee.getDisplayedNotifications()).map(({ id }) => id),
});
