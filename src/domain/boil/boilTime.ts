import { roundToStep } from '../scaling/quantity';

export const EGG_GRADES = ['S', 'M', 'L'] as const;
export type EggGrade = (typeof EGG_GRADES)[number];

/** A grade, or grams in the shell. */
export type EggSize = EggGrade | number;
export const MIN_GRAMS = 35;
export const MAX_GRAMS = 100;

export const START_STATES = ['fridge', 'room'] as const;
export type StartState = (typeof START_STATES)[number];

export const BOILED_EGGS_ID = 'boiled-eggs';
export const LAST_SOFT_LEVEL = 4;
export const ICE_BATH_SEC = 300;
export const MAX_ALTITUDE_METRES = 5500;

const SHORTEST_SEC = 180;
const LONGEST_SEC = 900;
const GRAMS_OF: Record<EggGrade, number> = { S: 48, M: 58, L: 68 };
const SEC_PER_GRAM = 3;
const FRIDGE_OFFSET_SEC = 60;

export interface Doneness {
  level: number;
  name: string;
  baseSeconds: number;
  note: string;
  imageKey: string;
}

export interface EggChoice {
  size: EggSize;
  start: StartState;
}

export const USUAL_EGG: EggChoice = { size: 'M', start: 'fridge' };

/** Corrections that apply to every egg the cook boils. */
export interface BoilAdjustments {
  altitudeMetres: number;
  /** The correction for this cook's pan, hob and eggs. */
  tasteSec: number;
}

export interface BoilConditions extends EggChoice, BoilAdjustments {}

export interface BoilTime {
  seconds: number;
  unclampedSeconds: number;
  sizeSeconds: number;
  fridgeSeconds: number;
  altitudeSeconds: number;
  clamped: boolean;
}

/** Charles Williams' heat-flow model: how long a 20 °C egg takes to reach 65 °C at the yolk. */
const relativeTime = (waterCelsius: number) =>
  Math.log((0.76 * (waterCelsius - 20)) / (waterCelsius - 65));

const altitudeFactor = (metres: number) => relativeTime(100 - metres / 300) / relativeTime(100);

/** Linear from S to L. Beyond them the time grows with the egg's radius squared, so with weight^⅔. */
function forSize(mediumSeconds: number, size: EggSize) {
  const grams = typeof size === 'number' ? size : GRAMS_OF[size];
  const graded = Math.min(GRAMS_OF.L, Math.max(GRAMS_OF.S, grams));
  const seconds = mediumSeconds + (graded - GRAMS_OF.M) * SEC_PER_GRAM;
  return roundToStep(seconds * (grams / graded) ** (2 / 3), 5);
}

export function boilTime(baseSeconds: number, conditions: BoilConditions): BoilTime {
  const fridgeSeconds = conditions.start === 'fridge' ? FRIDGE_OFFSET_SEC : 0;
  const sum = forSize(baseSeconds + fridgeSeconds, conditions.size);
  const atAltitude = roundToStep(sum * altitudeFactor(conditions.altitudeMetres), 5);
  const unclampedSeconds = atAltitude + conditions.tasteSec;
  const seconds = Math.min(LONGEST_SEC, Math.max(SHORTEST_SEC, unclampedSeconds));
  return {
    seconds,
    unclampedSeconds,
    sizeSeconds: sum - baseSeconds - fridgeSeconds,
    fridgeSeconds,
    altitudeSeconds: atAltitude - sum,
    clamped: seconds !== unclampedSeconds,
  };
}
