import { listLine } from '@/domain/scaling/listLine';
import type { ViewMode } from '@/domain/scaling/options';
import { clockText } from '@/domain/timers/clockText';
import { read, type Page, type Stop } from './pages';

const factsOf = (...facts: (string | number | false | null)[]) => facts.filter(Boolean).join(' · ');

function stepLine(step: Stop, mode: ViewMode): string {
  const { order, action, timer, round, rounds } = step;
  const facts = factsOf(
    action,
    timer && `timer "${timer.label}" ${clockText(timer.seconds)}`,
    rounds.count > 1 && `round ${round} of ${rounds.count}`,
  );
  return `${order}. [${facts}] ${read(step[mode])}`;
}

export function printPage(title: string, page: Page, mode: ViewMode): string {
  const { totalMinutes, handsOnMinutes, makes, leftover } = page;
  return [
    `\n# ${title} for ${page.servings}`,
    page.summary,
    factsOf(
      `${totalMinutes} min`,
      handsOnMinutes && `${handsOnMinutes} min hands-on`,
      makes && `makes ${makes}`,
      leftover && `leaves ${leftover.count} × ${leftover.part}, for ${leftover.recipeId}`,
    ),
    page.ingredients.map(listLine).join(' | '),
    `Tools: ${page.tools.join(' | ')}`,
    // The rounds between the second and the last read like the second.
    ...page.stops
      .filter(({ round, rounds }) => round <= 2 || round === rounds.count)
      .map((step) => stepLine(step, mode)),
    `Tip: ${read(page.finishTip)}`,
  ].join('\n');
}
