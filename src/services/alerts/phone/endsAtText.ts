import { t } from '@/i18n';
import { timeOfDayText } from '@/i18n/timeOfDay';
import { device } from '../../device/device';

export const endsAtText = (endsAt: number) =>
  t('alerts.endsAt', { time: timeOfDayText(endsAt, device.uses24HourClock()) });
