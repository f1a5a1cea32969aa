export const MEASURES = ['metric', 'us'] as const;
export type Measures = (typeof MEASURES)[number];

export const VIEW_MODES = ['detailed', 'compact'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];
