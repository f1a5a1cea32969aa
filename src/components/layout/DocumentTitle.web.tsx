import { useEffect } from 'react';
import { kitchen } from '@/application/kitchen';
import { shownSeconds, soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { countdownText } from '../timers/Countdown';
import type { Props } from './DocumentTitle';

/** The soonest countdown, or else the screen's name. */
export function DocumentTitle({ title }: Props) {
  useEffect(() => {
    function name() {
      const [timer] = soonestFirst(kitchen.saved.getState().timers);
      const text = timer?.endsAt
        ? `${countdownText(timer, shownSeconds(timer, kitchen.ticks.getState().now))} · ${timer.label}`
        : `${title} · ${t('common.appName')}`;
      if (document.title !== text) document.title = text;
    }
    name();
    return kitchen.ticks.subscribe(name);
  }, [title]);
  return null;
}
