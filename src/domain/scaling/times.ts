import type { Recipe, Step } from '../recipe';
import type { ViewMode } from './options';
import { EPSILON } from './quantity';
import { planRounds, stepRounds } from './rounds';

export const forCount = <Entry extends { upTo: number }>(
  entries: Entry[] | undefined,
  servings: number,
) => entries?.find(({ upTo }) => servings <= upTo);

export function formatDuration(seconds: number, mode: ViewMode): string {
  const inMinutes = seconds === 90 ? 0 : Math.floor(seconds / 60);
  const parts = [
    [Math.floor(inMinutes / 60), 'hour'],
    [inMinutes % 60, 'minute'],
    [seconds - inMinutes * 60, 'second'],
  ] as const;
  return parts
    .filter(([count]) => count > 0)
    .map(([count, unit]) =>
      mode === 'compact' && unit !== 'hour'
        ? `${count} ${unit.slice(0, 3)}`
        : `${count} ${unit}${count > 1 ? 's' : ''}`,
    )
    .join(' ');
}

const roundUpToFive = (minutes: number) => Math.max(5, Math.ceil(minutes / 5 - EPSILON) * 5);

/** The base servings' total time, adjusted for the rounds, timers and untimed work at `servings`. */
export function totalTimes(
  recipe: Recipe,
  servings: number,
  secondsOf: (step: Step) => number | null,
) {
  const { baseServings, rounds, minutesPerServing = 0 } = recipe;
  const moreRounds = planRounds(recipe, servings).count - planRounds(recipe, baseServings).count;
  let added = moreRounds * (rounds?.minutes ?? 0) + (servings - baseServings) * minutesPerServing;
  let waiting = 0;
  for (const step of recipe.steps) {
    const runs = stepRounds(recipe, step.order, servings).count;
    const seconds = secondsOf(step) ?? 0;
    added += (runs * (seconds - (step.timerSeconds ?? 0))) / 60;
    if (step.waiting) waiting += (runs * seconds) / 60;
  }
  const totalMinutes = added ? roundUpToFive(recipe.totalMinutes + added) : recipe.totalMinutes;
  const handsOnMinutes = waiting > totalMinutes / 2 ? roundUpToFive(totalMinutes - waiting) : null;
  return { totalMinutes, handsOnMinutes };
}
