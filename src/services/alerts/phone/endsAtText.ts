import { t } from '@/i18n';

export function endsAtText(endsAt: number): string {
  const time = new Date(endsAt).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  return t('alerts.endsAt', { time });
}
