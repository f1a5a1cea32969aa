import * as z from 'zod/mini';
import { EGG_SIZES, START_STATES } from '@/domain/boil/boilTime';
import type { CookLog } from '@/domain/cookLog';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipe';
import { MEASURES } from '@/domain/scaling/quantity';
import { VIEW_MODES } from '@/domain/scaling/scaleRecipe';
import { TIMER_STATES } from '@/domain/timers/timer';
import type { SavedState } from './state';

const between = (least: number, most = Infinity) => z.int().check(z.gte(least), z.lte(most));
const count = between(0);
const level = between(1, 7);
const servings = between(MIN_SERVINGS, MAX_SERVINGS);
const moment = z.string().check(z.refine((text) => !Number.isNaN(Date.parse(text))));
const optionalText = z.nullable(z.string());

const conditions = {
  size: z.enum(EGG_SIZES),
  start: z.enum(START_STATES),
  altitudeMetres: z.number(),
};

const timer = z
  .object({
    id: z.string(),
    label: z.string(),
    recipeId: optionalText,
    durationSec: between(1),
    state: z.enum(TIMER_STATES),
    endsAt: z.nullable(moment),
    remainingSec: count,
    runSec: between(1),
    rang: z.boolean(),
    step: z.nullable(z.object({ order: between(1), servings })),
    egg: z.nullable(z.object({ ...conditions, level })),
    notificationId: optionalText,
    liveActivityId: optionalText,
  })
  .check(z.refine(({ state, endsAt }) => (state === 'paused') === (endsAt === null)));

export const stateSchema: z.ZodMiniType<SavedState> = z.object({
  timers: z.array(timer),
  dishes: z.record(
    z.string(),
    z.object({ servings, ticked: z.array(z.string()), touchedAt: moment }),
  ),
  boil: z.object(conditions),
  lastBoil: z.nullable(z.object({ ...conditions, levels: z.array(level) })),
  settings: z.object({
    statsEnabled: z.boolean(),
    statsId: optionalText,
    viewMode: z.enum(VIEW_MODES),
    lastSyncAt: z.nullable(moment),
    measures: z.enum(MEASURES),
    silentSwitchExplained: z.boolean(),
  }),
  progress: z.object({
    eggs: count,
    cookCount: count,
    boiledLevels: z.array(level),
    recipes: z.record(
      z.string(),
      z.object({
        recipeId: z.string(),
        read: z.boolean(),
        firstReadAt: z.nullable(moment),
        openCount: count,
        lastOpenedAt: moment,
      }),
    ),
    badges: z.record(z.string(), moment),
  }),
  logBook: z.string(),
});

export const logPageSchema: z.ZodMiniType<{ entries: CookLog[] }> = z.object({
  entries: z.array(
    z.object({
      id: z.string(),
      number: between(1),
      recipeId: z.string(),
      servings,
      note: z.string(),
      photoPath: optionalText,
      frameId: optionalText,
      createdAt: moment,
    }),
  ),
});
