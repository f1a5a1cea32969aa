import * as v from 'valibot';
import { badges } from '@/content/badges';
import {
  EGG_GRADES,
  MAX_ALTITUDE_METRES,
  MAX_GRAMS,
  MIN_GRAMS,
  START_STATES,
  USUAL_EGG,
} from '@/domain/boil/boilTime';
import { MAX_TASTE_SEC, MIN_TASTE_SEC, TASTE_STEP_SEC } from '@/domain/boil/taste';
import type { CookLog } from '@/domain/cookLog';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipe';
import { MEASURES, VIEW_MODES } from '@/domain/scaling/options';
import { MAX_DURATION_SEC } from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Format } from './format';
import { KITCHEN_MIGRATIONS } from './migrations';
import { listOf, recordOf, withDefaults } from './salvage';
import { LOSS_KINDS, type SavedState } from './state';

/** Far beyond any cook, and small enough to count up to. */
const MAX_COUNT = 10_000_000;
const LONG_AGO = '1970-01-01T00:00:00.000Z';

const text = v.string();
const flag = v.boolean();
const textWhere = (holds: (value: string) => boolean) => v.pipe(text, v.check(holds));
const numberIn = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const between = (least: number, most = MAX_COUNT) => v.pipe(numberIn(least, most), v.integer());
/** A damaged value becomes null, so that the object that holds it is kept. */
const orNull = <Value>(schema: v.GenericSchema<unknown, Value>) =>
  v.fallback(v.nullable(schema), null);

const id = textWhere((value) => /^[\w-]{1,100}$/.test(value));
const count = between(0);
const level = between(1, 7);
const levels = v.pipe(
  listOf(level),
  v.transform((all) => [...new Set(all)]),
);
const servings = between(MIN_SERVINGS, MAX_SERVINGS);
const moment = textWhere((value) => /^\d{4}-.+T/.test(value) && !Number.isNaN(Date.parse(value)));
/** Any id will do: a recipe that a later release renames or drops is not damage. */
const recipeId = id;
const badgeId = textWhere((value) => badges.some((badge) => badge.id === value));

const eggChoices = {
  size: v.fallback(
    v.union([v.picklist(EGG_GRADES), numberIn(MIN_GRAMS, MAX_GRAMS)]),
    USUAL_EGG.size,
  ),
  start: v.fallback(v.picklist(START_STATES), USUAL_EGG.start),
};

export const adjustments = {
  tasteSec: v.fallback(
    v.pipe(between(MIN_TASTE_SEC, MAX_TASTE_SEC), v.multipleOf(TASTE_STEP_SEC)),
    0,
  ),
  altitudeMetres: v.fallback(numberIn(0, MAX_ALTITUDE_METRES), 0),
};

const stop = { step: between(1), round: v.fallback(between(1), 1) };

/** A timer keeps its alarm as long as its times can be read. */
const timer = v.pipe(
  v.object({
    id,
    listOrder: v.fallback(between(0, Number.MAX_SAFE_INTEGER), 0),
    label: v.fallback(text, () => t('storage.unnamedTimer')),
    recipeId: orNull(recipeId),
    durationSec: between(1),
    state: v.picklist(['running', 'paused', 'ringing']),
    endsAt: orNull(moment),
    remainingSec: count,
    runSec: between(1),
    earlierSec: v.fallback(count, 0),
    rang: v.fallback(flag, false),
    stop: orNull(v.object(stop)),
    egg: orNull(
      v.object({
        ...eggChoices,
        ...adjustments,
        level,
        potId: v.fallback(id, 'pot'),
        pot: v.fallback(between(1), 1),
        onSchedule: v.fallback(flag, false),
        isRewarded: v.fallback(flag, false),
      }),
    ),
    notificationId: orNull(text),
    liveActivityId: orNull(text),
  }),
  v.check(({ state, endsAt }) => (state === 'paused') === (endsAt === null)),
);

const ticks = v.fallback(
  recordOf(text, () => servings),
  {},
);

const dish = v.object({
  servings,
  ticked: ticks,
  bought: ticks,
  onShoppingList: v.fallback(flag, false),
  place: orNull(v.object({ ...stop, rang: v.fallback(flag, false) })),
  touchedAt: moment,
});

const photoName = textWhere((value) => /^[\w-]+\.jpg$/.test(value));

const draft = v.object({
  id,
  servings: v.fallback(servings, MIN_SERVINGS),
  note: v.fallback(text, ''),
  photo: orNull(v.object({ name: photoName, frameId: orNull(text) })),
});

const pot = v.object({ ...eggChoices, levels: v.pipe(levels, v.minLength(1)) });

const boiledPot = v.object({
  id,
  eggCount: between(1),
  toRate: orNull(v.object({ ...eggChoices, level })),
  iceBathUntil: orNull(moment),
});

const recipeProgress = (key: string) =>
  v.pipe(
    v.object({
      read: v.fallback(flag, false),
      firstReadAt: orNull(moment),
      openCount: v.fallback(count, 0),
      lastOpenedAt: v.fallback(moment, LONG_AGO),
    }),
    v.transform((own) => ({ ...own, recipeId: key, read: own.read || own.firstReadAt !== null })),
  );

export const progressFields = {
  eggs: count,
  cookCount: count,
  boiledLevels: levels,
  recipes: recordOf(recipeId, recipeProgress),
  badges: recordOf(badgeId, () => moment),
};

/** `first` is a new cook's state, which gives each field its default. */
export const kitchenFormat = (first: SavedState): Format<SavedState> => ({
  migrations: KITCHEN_MIGRATIONS,
  schema: withDefaults(first, {
    timers: listOf(timer),
    dishes: recordOf(recipeId, () => dish),
    boil: v.object(adjustments),
    recentPots: listOf(pot),
    recentTimers: listOf(v.object({ label: text, durationSec: between(1, MAX_DURATION_SEC) })),
    boiledPots: listOf(boiledPot),
    settings: withDefaults(first.settings, {
      statsEnabled: flag,
      statsId: v.nullable(id),
      viewMode: v.picklist(VIEW_MODES),
      lastSyncAt: v.nullable(moment),
      measures: v.picklist(MEASURES),
      silentSwitchExplained: flag,
    }),
    progress: withDefaults(first.progress, progressFields),
    drafts: recordOf(recipeId, () => draft),
    logBook: id,
    trash: listOf(v.union([id, photoName])),
    resetTo: v.nullable(id),
    losses: listOf(v.object({ kind: v.picklist(LOSS_KINDS), key: text, count })),
    recovered: listOf(text),
  }),
});

export const logEntryFields = {
  id,
  number: between(1),
  recipeId: text,
  servings,
  note: text,
  photoPath: v.nullable(text),
  frameId: v.nullable(text),
  createdAt: moment,
};

export const LOG_PAGE_FORMAT: Format<{ entries: CookLog[] }> = {
  migrations: [],
  schema: v.object({ entries: listOf(v.object(logEntryFields)) }),
};
