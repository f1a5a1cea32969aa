import type { BoilConditions } from '@/domain/boil/boilTime';
import type { Dish } from '@/domain/dish';
import { NO_PROGRESS, type Progress } from '@/domain/progress/progress';
import type { Measures } from '@/domain/scaling/quantity';
import type { ViewMode } from '@/domain/scaling/scaleRecipe';
import type { Timer } from '@/domain/timers/timer';
import type { Device } from '@/services/device/types';

export interface Settings {
  statsEnabled: boolean;
  statsId: string | null;
  viewMode: ViewMode;
  lastSyncAt: string | null;
  measures: Measures;
  silentSwitchExplained: boolean;
}

export interface Pot extends BoilConditions {
  levels: number[];
}

/** One stored entry, so that a timer's end and its eggs are written together or not at all. */
export interface SavedState {
  /** Only the active ones, oldest first. */
  timers: Timer[];
  dishes: Record<string, Dish>;
  boil: BoilConditions;
  lastBoil: Pot | null;
  settings: Settings;
  progress: Progress;
  /** Names the log's pages and photos, so that a fresh start never touches an earlier log. */
  logBook: string;
}

/** A pure function, because it is run again if another tab has written meanwhile. */
export type Change = (state: SavedState) => SavedState;

/** What the store holds until storage has been read. */
export const BLANK_STATE: SavedState = {
  timers: [],
  dishes: {},
  boil: { size: 'M', start: 'fridge', altitudeMetres: 0 },
  lastBoil: null,
  settings: {
    statsEnabled: false,
    statsId: null,
    viewMode: 'detailed',
    lastSyncAt: null,
    measures: 'metric',
    silentSwitchExplained: false,
  },
  progress: NO_PROGRESS,
  logBook: '',
};

export const firstState = (device: Device): SavedState => ({
  ...BLANK_STATE,
  settings: { ...BLANK_STATE.settings, measures: device.region() === 'US' ? 'us' : 'metric' },
  logBook: device.uuid(),
});

export const withSettings =
  (settings: Partial<Settings>): Change =>
  (state) => ({ ...state, settings: { ...state.settings, ...settings } });
