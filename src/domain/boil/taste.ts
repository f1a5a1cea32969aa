export const TASTE_STEP_SEC = 15;
export const MIN_TASTE_SEC = -60;
export const MAX_TASTE_SEC = 120;

/** How many steps each answer to "How did it come out?" moves the correction. */
export const VERDICTS = { tooSoft: 1, justRight: 0, tooFirm: -1 } as const;
export type Verdict = keyof typeof VERDICTS;

export const moveTaste = (tasteSec: number, steps: number) =>
  Math.min(MAX_TASTE_SEC, Math.max(MIN_TASTE_SEC, tasteSec + steps * TASTE_STEP_SEC));
