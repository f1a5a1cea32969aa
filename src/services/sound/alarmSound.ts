import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { loopFile } from './loopFile';
import { createPulse } from './pulse';
import type { AlarmSound } from './types';

let loading: Promise<AudioPlayer> | undefined;
let wanted = false;

async function createPlayer(): Promise<AudioPlayer> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(loopFile);
  player.loop = true;
  return player;
}

/** Reads `wanted` only once the player is there, so a Stop during loading is not overtaken. */
async function matchWanted(): Promise<void> {
  try {
    const player = await (loading ??= createPlayer());
    if (wanted) player.play();
    else if (player.playing || player.currentTime > 0) {
      player.pause();
      await player.seekTo(0);
    }
  } catch {
    loading = undefined;
  }
}

export const alarmSound: AlarmSound = {
  prepare: () => void matchWanted(),
  setSounding(on) {
    wanted = on;
    void matchWanted();
  },
  setVibrating: createPulse(() => {
    notificationAsync(NotificationFeedbackType.Error).catch(() => {});
  }),
};
