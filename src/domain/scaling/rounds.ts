import type { RecipeEntry } from '../recipe';
import { EPSILON } from './quantity';

/** A whole recipe will do, and so will its entry in the index. */
type HasRounds = Pick<RecipeEntry, 'rounds'>;

export interface RoundPlan {
  count: number;
  /** In every round but the last, which may hold fewer. */
  servings: number;
  lastServings: number;
}

/** The fewest rounds, filled as evenly as whole servings allow: 4 at 3 to a round is 2 and 2. */
export function planRounds({ rounds }: HasRounds, servings: number): RoundPlan {
  const holds = rounds?.holds ?? servings;
  const count = Math.ceil(servings / holds - EPSILON);
  const each = Math.min(holds, Math.ceil(servings / count));
  return { count, servings: each, lastServings: servings - each * (count - 1) };
}

export interface StepRounds {
  /** How many times the step is done. */
  count: number;
  /** Where its round begins. For a step done once, that is its own order. */
  firstStep: number;
}

export function stepRounds(recipe: HasRounds, order: number, servings: number): StepRounds {
  const { count } = planRounds(recipe, servings);
  const { firstStep = order, lastStep = order } = recipe.rounds ?? {};
  return count > 1 && order >= firstStep && order <= lastStep
    ? { count, firstStep }
    : { count: 1, firstStep: order };
}
