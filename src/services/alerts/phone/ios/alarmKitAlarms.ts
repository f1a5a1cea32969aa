import * as Notifications from 'expo-notifications';
import { t } from '@/i18n';
import { BACKSTOP_SOUND } from '../alarmSetup';
import { postNotification } from '../notificationAlarms';
import { repeatId } from '../repeatingAlarms';
import type { AlarmBackend } from '../types';
import { alarmKit } from './alarmKit';

/** An alarm that has left the list sooner than this was dropped by the system, not by the cook. */
const QUICKEST_STOP_MS = 2000;

const backstopId = (timerId: string) => repeatId(timerId, 'backstop');

async function removeBackstop(timerId: string) {
  await Notifications.cancelScheduledNotificationAsync(backstopId(timerId));
  await Notifications.dismissNotificationAsync(backstopId(timerId));
}

async function cancel(timerId: string) {
  await Promise.all([alarmKit.cancel(timerId), removeBackstop(timerId)]);
}

/** One system alarm for each timer. */
export const alarmKitAlarms: AlarmBackend = {
  name: 'alarmKit',

  async schedule(alarm) {
    const { timerId, ringsAt, label } = alarm;
    await cancel(timerId);
    const isSet = await alarmKit.schedule(timerId, ringsAt, label, t('timers.moves.stop'));
    // AlarmKit can ring late, and has no +1 min. One notification at zero covers both, but is
    // not worth giving up the alarm for.
    if (isSet && alarm.mayNotify && alarm.isWanted()) {
      await postNotification(backstopId(timerId), alarm, ringsAt, BACKSTOP_SOUND).catch(() => {});
    }
    return isSet;
  },

  cancel,

  async list() {
    const now = Date.now();
    const timerIds = await alarmKit.list();
    return {
      timerIds: timerIds ?? [],
      statusOf(timerId, ringsAt) {
        if (timerIds?.includes(timerId)) return 'standing';
        return timerIds && now > ringsAt + QUICKEST_STOP_MS ? 'stopped' : 'broken';
      },
    };
  },
};
