import { loopFile } from './loopFile';
import { createPulse } from './pulse';
import type { AlarmSound } from './types';

/** The events after which a browser lets a page make sound. */
const GESTURES = ['pointerup', 'touchend', 'keydown'];
const BUZZ_MS = 400;

let audio: HTMLAudioElement | undefined;
let wanted = false;
let unlocked = false;

function load(): HTMLAudioElement {
  if (!audio) {
    audio = new Audio(String(loopFile));
    audio.loop = true;
    // Capturing, because a pressed control may stop the event from bubbling.
    for (const gesture of GESTURES) window.addEventListener(gesture, onGesture, true);
  }
  return audio;
}

function play(): void {
  // Refused until the page has been touched; the next gesture tries again.
  load()
    .play()
    .catch(() => {});
}

/** Each second, because a call or a media key pauses the sound and nothing resumes it. */
const keepPlaying = createPulse(() => {
  if (load().paused) play();
});

function onGesture(): void {
  if (wanted) play();
  else if (!unlocked && navigator.userActivation?.isActive) {
    // Safari lets an element play by itself only once a gesture has loaded or played it.
    audio?.load();
    unlocked = true;
  }
}

function buzz(): void {
  // Safari has no vibration, and Chrome logs an error for one before the first touch.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(BUZZ_MS);
}

export const alarmSound: AlarmSound = {
  prepare: () => void load(),
  setSounding(on) {
    wanted = on;
    keepPlaying(on);
    if (!on && audio) {
      audio.pause();
      audio.currentTime = 0;
    }
  },
  setVibrating: createPulse(buzz),
};
