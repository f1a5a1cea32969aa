import { findDoneness } from '@/content/doneness';
import { boilTime, type BoilConditions } from '@/domain/boil/boilTime';
import { moveTaste, VERDICTS, type Verdict } from '@/domain/boil/taste';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import type { Context } from './context';

/** The cook's remembered choices for boiling eggs. */
export function createBoiling({ saved, toasts }: Context) {
  return {
    setConditions: (conditions: Partial<BoilConditions>) =>
      saved.update((state) => ({ ...state, boil: { ...state.boil, ...conditions } })),

    /** Answers how the last egg came out, and says what it will take next time. */
    rate(verdict: Verdict) {
      const { eggToRate, boil } = saved.store.getState();
      const doneness = eggToRate && findDoneness(eggToRate.level);
      if (!doneness) return;
      const tasteSec = moveTaste(boil.tasteSec, VERDICTS[verdict]);
      saved.update((state) => ({ ...state, eggToRate: null, boil: { ...state.boil, tasteSec } }));

      const timeWith = (taste: number) =>
        boilTime(doneness.baseSeconds, { ...boil, ...eggToRate, tasteSec: taste }).seconds;
      const time = timeWith(tasteSec);
      const stays = verdict === 'justRight' ? 'kept' : 'atLimit';
      const outcome = time === timeWith(boil.tasteSec) ? stays : 'moved';
      toasts.show(t(`boil.rated.${outcome}`, { name: doneness.name, time: clockText(time) }));
    },
  };
}
