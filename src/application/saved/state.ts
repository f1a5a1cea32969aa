import type { BoiledPot } from '@/domain/boil/boiledPot';
import type { BoilAdjustments } from '@/domain/boil/boilTime';
import type { Pot } from '@/domain/boil/pot';
import type { Dish } from '@/domain/dish';
import { NO_PROGRESS, type Progress } from '@/domain/progress/progress';
import type { Measures, ViewMode } from '@/domain/scaling/options';
import type { CustomTimer, Timer } from '@/domain/timers/timer';
import type { Device } from '@/services/device/types';

export const STATE_KEY = 'kitchen';

export interface Settings {
  statsEnabled: boolean;
  statsId: string | null;
  viewMode: ViewMode;
  lastSyncAt: string | null;
  measures: Measures;
  silentSwitchExplained: boolean;
}

/** A log entry that has not been saved yet. The entry will have the same id. */
export interface Draft {
  id: string;
  servings: number;
  note: string;
  /** A shot has no frame until Save to Photos. */
  photo: { name: string; frameId: string | null } | null;
}

export const LOSS_KINDS = [
  'kitchen',
  'timers',
  'timerDetails',
  'dishes',
  'settings',
  'progress',
  'counts',
  'drafts',
  'logEntries',
  'logPage',
  'logMissing',
] as const;
export type LossKind = (typeof LOSS_KINDS)[number];

export interface Loss {
  kind: LossKind;
  /** The stored entry that was damaged. */
  key: string;
  count: number;
}

/**
 * The "kitchen": one stored entry, so that a timer's end and its reward are written together or not
 * at all.
 */
export interface SavedState {
  /** Only the active ones, oldest first. */
  timers: Timer[];
  dishes: Record<string, Dish>;
  boil: BoilAdjustments;
  /** Newest first, as is `recentTimers`. */
  recentPots: Pot[];
  recentTimers: CustomTimer[];
  boiledPots: BoiledPot[];
  settings: Settings;
  progress: Progress;
  /** By recipe. */
  drafts: Record<string, Draft>;
  /** The id in the keys of new log pages and in the names of new photos. A reset makes a new one. */
  logBook: string;
  /** Ids of entries and drafts, and names of photos, that are deleted and still have to be erased. */
  trash: string[];
  /** The `logBook` that a reset made, until all older data has been erased. */
  resetTo: string | null;
  /** What damage has cost, until the cook dismisses the notice. */
  losses: Loss[];
  /** The `logBook` of each set-aside state that has been merged in, so that none is merged twice. */
  recovered: string[];
}

/** A pure function, because it is run again if another tab has written meanwhile. */
export type Change = (state: SavedState) => SavedState;

/** What the store holds until storage has been read. */
export const BLANK_STATE: SavedState = {
  timers: [],
  dishes: {},
  boil: { altitudeMetres: 0, tasteSec: 0 },
  recentPots: [],
  recentTimers: [],
  boiledPots: [],
  settings: {
    statsEnabled: false,
    statsId: null,
    viewMode: 'detailed',
    lastSyncAt: null,
    measures: 'metric',
    silentSwitchExplained: false,
  },
  progress: NO_PROGRESS,
  drafts: {},
  logBook: '',
  trash: [],
  resetTo: null,
  losses: [],
  recovered: [],
};

export const firstState = (device: Device): SavedState => ({
  ...BLANK_STATE,
  settings: { ...BLANK_STATE.settings, measures: device.region() === 'US' ? 'us' : 'metric' },
  logBook: device.uuid(),
});

export const withSettings =
  (settings: Partial<Settings>): Change =>
  (state) => ({ ...state, settings: { ...state.settings, ...settings } });
