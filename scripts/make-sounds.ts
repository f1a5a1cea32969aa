// Writes the timer's ring to assets/sounds/. Run with `npx tsx scripts/make-sounds.ts`.
import { writeFileSync } from 'node:fs';
import { ALERT_SOUND_SEC } from '../src/domain/timers/alertRepeats';

/** 8-bit mono at 8 kHz is the smallest linear PCM that both phones play. */
const SAMPLE_RATE = 8000;
const RINGS_PER_ALERT = 20;
const RINGS_PER_BACKSTOP = 3;
const RING_SEC = ALERT_SOUND_SEC / RINGS_PER_ALERT;

/** A clapper swings between two bells, a major third apart. */
const BELLS_HZ = [1318.5, 1046.5];
const STRIKES = 12;
const STRIKE_GAP_SEC = 0.075;
const ATTACK_SEC = 0.002;
const FADE_SEC = 0.2;

/** Most of the energy lies at 2–3 kHz, where a small speaker is loudest and the ear keenest. */
const PARTIALS = [
  { ratio: 1, level: 0.4, decaySec: 0.2 },
  { ratio: 2, level: 1, decaySec: 0.16 },
  { ratio: 2.76, level: 0.2, decaySec: 0.04 },
];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** How hard a bell swings at `time`. A new strike takes over from the last, so none cancels another. */
function swing(bell: number, decaySec: number, time: number): number {
  const ages = Array.from({ length: STRIKES }, (_, strike) => time - strike * STRIKE_GAP_SEC);
  const swings = ages
    .filter((age, strike) => age >= 0 && strike % BELLS_HZ.length === bell)
    .map((age) => Math.min(1, age / ATTACK_SEC) * Math.exp(-age / decaySec));
  return Math.max(0, ...swings);
}

/** Starts and ends in silence, so that it loops without a click. */
function ringAt(time: number): number {
  const tones = BELLS_HZ.flatMap((hertz, bell) =>
    PARTIALS.map(
      ({ ratio, level, decaySec }) =>
        level * swing(bell, decaySec, time) * Math.sin(2 * Math.PI * hertz * ratio * time),
    ),
  );
  return sum(tones) * Math.min(1, (RING_SEC - time) / FADE_SEC);
}

function toFullScaleBytes(samples: number[]): Buffer {
  const peak = Math.max(...samples.map(Math.abs));
  return Buffer.from(samples.map((sample) => 128 + Math.round((127 * sample) / peak)));
}

function toWav(pcm: Buffer): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // length of the format block
  header.writeUInt16LE(1, 20); // linear PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // bytes a second
  header.writeUInt16LE(1, 32); // bytes a frame
  header.writeUInt16LE(8, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

const length = Math.round(RING_SEC * SAMPLE_RATE);
const ring = toFullScaleBytes(Array.from({ length }, (_, index) => ringAt(index / SAMPLE_RATE)));
const rings = (count: number) => Buffer.concat(Array.from({ length: count }, () => ring));

writeFileSync('assets/sounds/timer_loop.wav', toWav(ring));
writeFileSync('assets/sounds/timer_alert.wav', toWav(rings(RINGS_PER_ALERT)));
writeFileSync('assets/sounds/timer_backstop.wav', toWav(rings(RINGS_PER_BACKSTOP)));
