import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { ALERT_SOUND_SEC } from '@/domain/timers/alertRepeats';
import { t } from '@/i18n';
import { partData, readPart } from '../alarmParts';
import { ALARM_BUTTONS, ALARM_CHANNEL, ALARM_SOUND } from '../alarmSetup';
import { repeatingAlarms } from '../repeatingAlarms';
import { appearance, escapeHtml } from './appearance';

const partsOf = (listed: { notification: Notification }[]) =>
  listed.flatMap(({ notification }) => readPart(notification.id, notification.data) ?? []);

/** Android's alarm. It keeps the repeats although each loops, since opening the shade ends a loop. */
export const notifyKitAlarms = repeatingAlarms({
  post: (id, alarm, timestamp, isLast) =>
    notifee.createTriggerNotification(
      {
        id,
        title: escapeHtml(alarm.title),
        body: escapeHtml(alarm.body),
        data: partData(alarm),
        android: {
          ...appearance,
          channelId: ALARM_CHANNEL,
          // From Android 15, only this category sounds on silent and on vibrate.
          category: AndroidCategory.ALARM,
          // From Android 16, an app's second ungrouped notification is silenced.
          groupId: `alarm:${alarm.timerId}`,
          loopSound: true,
          lightUpScreen: true,
          // Each leaves before the next comes, and the last rings until it is stopped.
          ...(!isLast && { timeoutAfter: ALERT_SOUND_SEC * 1000 }),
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
  unschedule: (id) => notifee.cancelTriggerNotification(id),
  dismiss: (id) => notifee.cancelDisplayedNotification(id),
  pending: () => notifee.getTriggerNotifications().then(partsOf),
  shown: () => notifee.getDisplayedNotifications().then(partsOf),
});
