import { t } from '@/i18n';
import { timeOfDayText } from '@/i18n/dates';
import { device } from '../../device/device';

export const endsAtText = (endsAt: number) =>
  t('alerts.endsAt', { time: timeOfDayText(endsAt, device.uses24HourClock()) });
