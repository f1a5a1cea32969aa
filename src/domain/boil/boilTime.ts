import { roundToStep } from '../scaling/quantity';

export const EGG_SIZES = ['S', 'M', 'L'] as const;
export type EggSize = (typeof EGG_SIZES)[number];

export const START_STATES = ['fridge', 'room'] as const;
export type StartState = (typeof START_STATES)[number];

export const BOILED_EGGS_ID = 'boiled-eggs';
export const LAST_SOFT_LEVEL = 4;
export const ICE_BATH_SEC = 300;
export const MAX_ALTITUDE_METRES = 5500;

const SHORTEST_SEC = 180;
const LONGEST_SEC = 900;
const SIZE_OFFSET_SEC: Record<EggSize, number> = { S: -30, M: 0, L: 30 };
const FRIDGE_OFFSET_SEC = 60;

export interface Doneness {
  level: number;
  name: string;
  baseSeconds: number;
  note: string;
  imageKey: string;
}

export interface BoilConditions {
  size: EggSize;
  start: StartState;
  altitudeMetres: number;
  /** The correction for this cook's pan, hob and eggs. */
  tasteSec: number;
}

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

export function boilTime(baseSeconds: number, conditions: BoilConditions): BoilTime {
  const sizeSeconds = SIZE_OFFSET_SEC[conditions.size];
  const fridgeSeconds = conditions.start === 'fridge' ? FRIDGE_OFFSET_SEC : 0;
  const sum = baseSeconds + sizeSeconds + fridgeSeconds;
  const atAltitude = roundToStep(sum * altitudeFactor(conditions.altitudeMetres), 5);
  const unclampedSeconds = atAltitude + conditions.tasteSec;
  const seconds = Math.min(LONGEST_SEC, Math.max(SHORTEST_SEC, unclampedSeconds));
  return {
    seconds,
    unclampedSeconds,
    sizeSeconds,
    fridgeSeconds,
    altitudeSeconds: atAltitude - sum,
    clamped: seconds !== unclampedSeconds,
  };
}
