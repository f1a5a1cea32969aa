import { beforeNextPot } from '@/domain/boil/boiledPot';
import { BOILED_EGGS_ID } from '@/domain/boil/boilTime';
import { potKey, type Pot } from '@/domain/boil/pot';
import { firstFree } from '@/domain/firstFree';
import { withLatest } from '@/domain/recent';
import { isSameStop } from '@/domain/route';
import type { Move } from '@/domain/timers/moves';
import { isRinging, type CustomTimer, type Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from '../context';
import type { SavedState } from '../saved/state';
import { editTimer, withoutIceBath, type TimerEdit } from './changes';
import { BOILING_STOP, customPlan, ICE_BATH_STOP, iceBathPlan, potPlans } from './plans';
import type { TimerActions } from './timerActions';

const RECENT_POTS = 3;
const RECENT_TIMERS = 4;
const ALARM_TEST_SEC = 10;

const customKey = ({ label, durationSec }: CustomTimer) => `${durationSec} ${label.toLowerCase()}`;

export type Timers = ReturnType<typeof createTimers>;

/** What a cook does to timers and pots. */
export function createTimers(
  { services: { clock, device }, saved }: Context,
  { current, start, moveAll, undo }: TimerActions,
) {
  /**
   * What withdraws a timer's Undo: a new timer for its stop, a new pot with its number, or its dish
   * starting or ending.
   */
  const watchFor =
    ({ recipeId, stop, egg }: Timer) =>
    ({ timers, dishes }: SavedState) => [
      timers.filter((each) => !egg && each.recipeId === recipeId && isSameStop(each.stop, stop))
        .length,
      timers.some((each) => egg && each.egg?.pot === egg.pot && each.egg.potId !== egg.potId),
      recipeId !== null && recipeId in dishes,
    ];

  return {
    undo,

    startCustom(label: string, durationSec: number) {
      const custom = { label, durationSec };
      return start([customPlan(custom)], (state) => ({
        ...state,
        recentTimers: withLatest(state.recentTimers, custom, RECENT_TIMERS, customKey),
      }));
    },

    tryAlarm: () =>
      start([customPlan({ label: t('timers.alarmTest'), durationSec: ALARM_TEST_SEC })]),

    /** With `forDish` it is the boiling step of the recipe for boiled eggs. */
    startPot({ size, start: from, levels }: Pot, forDish = false) {
      const pot = { size, start: from, levels: [...levels].sort((a, b) => a - b) };
      const { timers, boil } = current();
      const number = firstFree((each) => timers.some(({ egg }) => egg?.pot === each));
      const stop = forDish ? BOILING_STOP : null;
      const plans = potPlans(pot, boil, device.uuid(), number).map((plan) => ({ ...plan, stop }));
      const now = clock.now();
      return start(plans, (state) => ({
        ...state,
        recentPots: withLatest(state.recentPots, pot, RECENT_POTS, potKey),
        boiledPots: beforeNextPot(state.boiledPots, state.timers, now),
      }));
    },

    /** Stops those of the pot's eggs that are ringing. */
    startIceBath(potId: string) {
      moveAll(({ egg }) => egg?.potId === potId, 'stop');
      const { dishes, timers } = current();
      const place = dishes[BOILED_EGGS_ID]?.place;
      const stop = place?.rang && isSameStop(place, BOILING_STOP) ? ICE_BATH_STOP : null;
      return start([iceBathPlan(timers, stop)], withoutIceBath(potId));
    },

    move(id: string, move: Move) {
      const timer = current().timers.find((each) => each.id === id);
      const act = () => moveAll((each) => each.id === id, move);
      if (!timer || isRinging(timer) || (move !== 'restart' && move !== 'close')) return act();
      undo.offer(act, {
        action: move,
        timers: [timer],
        watches: watchFor(timer),
        message: (timers) =>
          t(`timers.undoable.${move}`, { label: timers.map(({ label }) => label).join(', ') }),
      });
    },

    edit(id: string, edit: TimerEdit) {
      current();
      saved.update(editTimer(id, edit, clock.now()));
    },
  };
}
