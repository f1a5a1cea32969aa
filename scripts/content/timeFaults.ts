import type { Recipe, Step } from '@/domain/recipe';
import { VIEW_MODES } from '@/domain/scaling/options';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { pageOf, read, type Page } from './pages';

const TIME = /\d+ (?:hours?|minutes?|min|seconds?|sec)\b(?: \d+ (?:minutes?|min|seconds?|sec)\b)?/g;
const SECONDS_IN: Record<string, number> = { h: 3600, m: 60, s: 1 };
/** A second time may mark a moment within the timer, or an allowance beyond it. */
const MOMENT = /\b(?:after|first|last|every|up to|another) (?:about )?$/i;
const ALLOWANCE = /^ (?:more|longer|early|sooner|less|a side)\b/;
const HEDGE =
  /\b(?:half|twice) (?:as long|the time)|\b(?:turn|swap)\w*[^.,;]* halfway|\bmay (?:take|need|be ready)\b[^.;]*\bminutes?\b|\d–\d+ (?:min|sec|hour)/i;
const LONGEST_ATTENDED_SEC = 30 * 60;

const secondsIn = (time: string) =>
  [...time.matchAll(/(\d+) (\w)/g)].reduce(
    (sum, [, count, unit = '']) => sum + Number(count) * (SECONDS_IN[unit] ?? NaN),
    0,
  );

function* textFaults(text: string, { timer }: ScaledStep) {
  const times = [...text.matchAll(TIME)];
  if (timer && !times.some(([time]) => secondsIn(time) === timer.seconds)) {
    yield `a text does not state the timer's ${timer.seconds} s`;
  }
  for (const { 0: time, index } of times) {
    const seconds = secondsIn(time);
    const isAside =
      seconds < 60 ||
      MOMENT.test(text.slice(0, index)) ||
      ALLOWANCE.test(text.slice(index + time.length));
    if (!timer) yield `"${time}" has no timer`;
    else if (seconds !== timer.seconds && !isAside) yield `"${time}" is not the step's timer`;
  }
  const hedge = HEDGE.exec(text);
  if (hedge) yield `"${hedge[0]}" should be a time for this count`;
}

function* fieldFaults(step: Step, atBase: ScaledStep | undefined) {
  const { timerSeconds, timerLabel, timerByCount, boilLevel, waiting } = step;
  const seconds = atBase?.timer?.seconds ?? null;
  if (timerSeconds !== seconds) yield `timerSeconds should be the base's ${seconds}`;
  if ((timerSeconds === null) !== (timerLabel === undefined)) {
    yield 'timerLabel goes with timerSeconds';
  }
  if (waiting && timerSeconds === null) yield 'waiting goes with a timer';
  if (!waiting && (timerSeconds ?? 0) >= LONGEST_ATTENDED_SEC) yield 'so long a timer is waiting';
  if (boilLevel && timerByCount) yield 'the boil rule leaves no room for timerByCount';
  if (boilLevel && ![step.detailText, step.compactText].every((text) => text.includes('{time}'))) {
    yield 'altitude changes a boiling time, so both texts need {time}';
  }
}

export function* timerFieldFaults(recipe: Recipe) {
  const { rounds, steps } = recipe;
  const base = pageOf(recipe, recipe.baseServings, 'metric');
  for (const [index, step] of steps.entries()) {
    for (const fault of fieldFaults(step, base.steps[index])) yield `step ${step.order}: ${fault}`;
  }
  if (!rounds) return;
  if (rounds.firstStep > rounds.lastStep || rounds.lastStep > steps.length) {
    yield 'rounds: firstStep and lastStep name no steps';
  }
  const timed = steps
    .slice(rounds.firstStep - 1, rounds.lastStep)
    .reduce((sum, step) => sum + (step.timerSeconds ?? 0), 0);
  if (timed > rounds.minutes * 60) yield `rounds: minutes does not cover a round's ${timed} s`;
}

export function* timeFaults(page: Page) {
  let timed = 0;
  for (const step of page.stops) {
    timed += step.timer?.seconds ?? 0;
    for (const mode of VIEW_MODES) {
      for (const fault of textFaults(read(step[mode]), step)) yield `step ${step.order}: ${fault}`;
    }
  }
  if (timed > page.totalMinutes * 60) {
    yield `the total does not cover the timers' ${Math.ceil(timed / 60)} minutes`;
  }
}
