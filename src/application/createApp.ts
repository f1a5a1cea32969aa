import { t } from '@/i18n';
import type { AppServices } from '@/services/types';
import { createBoiling } from './boiling';
import type { Context } from './context';
import { createCooking } from './cooking';
import { createDishes } from './dishes';
import { createLog } from './log/createLog';
import { createDrafts } from './log/drafts';
import { createRewards } from './rewards';
import { createSaved } from './saved/createSaved';
import { STATE_KEY, withSettings, type Settings } from './saved/state';
import { createSession } from './session';
import { createStatistics } from './statistics';
import { createAlertResponses } from './timers/alertResponses';
import { createAlertSync } from './timers/alertSync';
import { createTimers } from './timers/createTimers';
import { createRinger } from './timers/ringer';
import { createSystemStops } from './timers/systemStops';
import { createTicker } from './timers/ticker';
import { createTimerActions } from './timers/timerActions';
import { createToasts } from './toasts';

/** Builds the app's state and actions on the given services, and keeps the two in step. */
export function createApp(services: AppServices) {
  const { alerts, clock, device, appState, storage } = services;
  const session = createSession();
  const saved = createSaved(services, session);
  const toasts = createToasts(clock);
  const context: Context = { services, saved, session, toasts };

  const statistics = createStatistics(context);
  const rewards = createRewards(context, statistics);
  const ticker = createTicker(context);
  const alertSync = createAlertSync(context);
  const timerActions = createTimerActions(context, ticker, rewards, alertSync.askOnce);
  const timers = createTimers(context, timerActions);
  const log = createLog(context, rewards);
  const matchRinger = createRinger(context, createSystemStops(context, timers, alertSync));
  const alertResponses = createAlertResponses(context, timers, alertSync);

  function refresh() {
    ticker.tick();
    // A timeout that was set before the device slept would be late by as much.
    ticker.followTimers([]);
    void alertSync.request();
    void matchRinger();
  }

  async function start() {
    await saved.sync();
    saved.store.subscribe((state, before) => {
      if (state.timers !== before.timers || state.dishes !== before.dishes)
        ticker.followTimers(before.timers);
      if (state.timers !== before.timers) void matchRinger();
    });
    alertSync.start();
    appState.onChange(() => {
      refresh();
      void saved.sync();
    });
    storage.onOutsideChange((key) => {
      if (key === STATE_KEY) void saved.sync();
      else if (key.startsWith('log/')) void log.sync();
    });
    refresh();
  }

  let opening: Promise<void> | undefined;
  /** Called by whichever comes first: the first screen, or a response to an alert. */
  const open = () => (opening ??= start());

  alerts.onResponse(async (response) => {
    await open();
    await alertResponses.handle(response);
  });

  return {
    open,
    context,
    saved: saved.store,
    session,
    ticks: ticker.store,
    toasts,
    timers,
    alerts: alertSync,
    boiling: createBoiling(context),
    cooking: createCooking(context, timerActions),
    dishes: createDishes(context),
    rewards,
    statistics,
    log,
    drafts: createDrafts(context, log.sync),

    uses24HourClock: device.uses24HourClock,

    dismissStorageReport() {
      session.setState({ hasNewerLog: false, hasRecovered: false });
      saved.update((state) => (state.losses.length ? { ...state, losses: [] } : state));
    },

    setSettings: (settings: Partial<Settings>) => saved.update(withSettings(settings)),

    onAlertTap: alertResponses.onTap,

    share: (text: string) =>
      device.share(text).then(
        (how) => how === 'copied' && toasts.show(t('recipe.copied')),
        () => toasts.show(t('recipe.shareFailed'), 'error'),
      ),
  };
}
