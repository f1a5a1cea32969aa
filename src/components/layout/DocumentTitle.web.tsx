import { useEffect } from 'react';
import { app } from '@/application/app';
import { shownSeconds, soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { countdownText } from '../timers/Countdown';
import type { Props } from './DocumentTitle';

/** The soonest countdown, or else the screen's name. */
export function DocumentTitle({ title }: Props) {
  useEffect(() => {
    function updateTitle() {
      const [timer] = soonestFirst(app.saved.getState().timers);
      const text = timer?.endsAt
        ? `${countdownText(timer, shownSeconds(timer, app.ticks.getState().now))} · ${timer.label}`
        : `${title} · ${t('common.appName')}`;
      if (document.title !== text) document.title = text;
    }
    updateTitle();
    return app.ticks.subscribe(updateTitle);
  }, [title]);
  return null;
}
