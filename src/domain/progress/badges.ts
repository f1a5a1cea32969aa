import { readCount, type Progress } from './progress';

const MEASURES = {
  readCount,
  cookCount: ({ cookCount }) => cookCount,
  eggCount: ({ eggs }) => eggs,
  donenessAll: ({ boiledLevels }) => boiledLevels.length,
} satisfies Record<string, (progress: Progress) => number>;

export type BadgeRuleType = keyof typeof MEASURES;

export interface Badge {
  id: string;
  title: string;
  icon: string;
  rule: { type: BadgeRuleType; threshold: number };
}

export const countTowards = ({ rule }: Badge, progress: Progress) => MEASURES[rule.type](progress);

export function unlockBadges(progress: Progress, badges: Badge[], at: string): Progress {
  const earned = badges
    .filter((badge) => countTowards(badge, progress) >= badge.rule.threshold)
    .map(({ id }) => [id, at] as const);
  // The earlier dates go last, so that a badge unlocks only once.
  return { ...progress, badges: { ...Object.fromEntries(earned), ...progress.badges } };
}
