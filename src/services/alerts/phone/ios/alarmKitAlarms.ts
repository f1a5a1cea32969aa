import { t } from '@/i18n';
import { BACKSTOP_SOUND } from '../alarmSetup';
import { postNotification } from '../notificationAlarms';
import { repeatId } from '../repeatingAlarms';
import type { AlarmBackend } from '../types';
import { alarmKit } from './alarmKit';

/** An alarm that has left the list sooner than this was dropped by the system, not by the cook. */
const QUICKEST_STOP_MS = 2000;

/** One system alarm for each timer. `notificationAlarms.cancel` is what removes a backstop. */
export const alarmKitAlarms: AlarmBackend = {
  name: 'alarmKit',

  async schedule(alarm) {
    const { timerId, ringsAt, label } = alarm;
    const isSet = await alarmKit.schedule(timerId, ringsAt, label, t('timers.moves.stop'));
    // AlarmKit can ring late, and has no +1 min. One notification at zero covers both, but is
    // not worth giving up the alarm for.
    if (isSet && alarm.mayNotify && alarm.isWanted()) {
      await postNotification(repeatId(timerId, 0), alarm, ringsAt, BACKSTOP_SOUND).catch(() => {});
    }
    return isSet;
  },

  cancel: alarmKit.cancel,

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
