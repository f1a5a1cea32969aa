import { findDoneness } from '@/content/doneness';
import type { BoiledPot } from '@/domain/boil/boiledPot';
import { boilTime, type BoilAdjustments } from '@/domain/boil/boilTime';
import { moveTaste, VERDICTS, type Verdict } from '@/domain/boil/taste';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import type { Context } from './context';

/** The cook's remembered corrections to boiling times. */
export function createBoiling({ saved }: Context) {
  return {
    adjust: (adjustments: Partial<BoilAdjustments>) =>
      saved.update((state) => ({ ...state, boil: { ...state.boil, ...adjustments } })),

    /** Records how a pot's egg came out. Returns the message that gives its time from now on. */
    rate(potId: BoiledPot['id'], verdict: Verdict) {
      const { boiledPots, boil } = saved.store.getState();
      const egg = boiledPots.find(({ id }) => id === potId)?.toRate;
      const doneness = egg && findDoneness(egg.level);
      if (!doneness) return undefined;
      const tasteSec = moveTaste(boil.tasteSec, VERDICTS[verdict]);
      saved.update((state) => ({
        ...state,
        // The other pots had the same times, so a second answer would correct them twice.
        boiledPots: state.boiledPots.map((pot) => ({ ...pot, toRate: null })),
        boil: { ...state.boil, tasteSec },
      }));

      const timeWith = (taste: number) =>
        boilTime(doneness.baseSeconds, { ...boil, ...egg, tasteSec: taste }).seconds;
      const time = timeWith(tasteSec);
      const stays = verdict === 'justRight' ? 'kept' : 'atLimit';
      const outcome = time === timeWith(boil.tasteSec) ? stays : 'moved';
      return t(`boil.rated.${outcome}`, { name: doneness.name, time: clockText(time) });
    },
  };
}
