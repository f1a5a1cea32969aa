import { type AudioPlayer, createAudioPlayer, preload, setAudioModeAsync } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { loopFile } from './loopFile';
import { createPulse } from './pulse';
import type { AlarmSound } from './types';

let player: AudioPlayer | undefined;
let wanted = false;

/** A fault here must not reach the timers, which still show that they are ringing. */
const ignore = () => {};

async function start(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(
    ignore,
  );
  if (!wanted) return;
  player ??= createAudioPlayer(loopFile);
  player.loop = true;
  player.play();
}

async function stop(): Promise<void> {
  const stopped = player;
  player = undefined;
  stopped?.pause();
  // On return to the front, expo-audio resumes a player that it paused, even one paused again since.
  stopped?.remove();
  stopped?.release();
}

/** Each second, because a call or Siri pauses the player and expo-audio does not resume it. */
const keepPlaying = createPulse(() => {
  if (!player?.playing) start().catch(ignore);
});

export const alarmSound: AlarmSound = {
  prepare: () => void preload(loopFile).catch(ignore),
  setSounding(on) {
    wanted = on;
    keepPlaying(on);
    if (!on) stop().catch(ignore);
  },
  setVibrating: createPulse(
    () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
  ),
};
