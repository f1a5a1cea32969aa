import { loopFile } from './loopFile';
import { createPulse } from './pulse';
import type { AlarmSound } from './types';

/** The events after which a browser lets a page make sound. */
const GESTURES = ['pointerup', 'touchend', 'keydown'];
const BUZZ_MS = 400;
const AFTER_LAUNCH_MS = 1000;

let audio: HTMLAudioElement | undefined;
let wanted = false;
let unlocked = false;

function load(): HTMLAudioElement {
  if (!audio) {
    audio = new Audio(String(loopFile));
    audio.loop = true;
    listen();
  }
  return audio;
}

function listen(): void {
  // Capturing, because a pressed control may stop the event from bubbling.
  for (const gesture of GESTURES) window.addEventListener(gesture, onGesture, true);
}

/** Starting the browser's audio would hold up the first screen. An alarm or a tap loads it sooner. */
function prepare(): void {
  if (navigator.userActivation?.isActive !== false) return void load();
  listen();
  setTimeout(load, AFTER_LAUNCH_MS);
}

function play(): void {
  // Refused until the page has been touched; the next gesture tries again.
  load()
    .play()
    .catch(() => {});
}

function onGesture(): void {
  if (wanted) play();
  else if (!unlocked && navigator.userActivation?.isActive) {
    // Safari lets an element play by itself only once a gesture has loaded or played it.
    load().load();
    unlocked = true;
  }
}

function buzz(): void {
  // Safari has no vibration, and Chrome logs an error for one before the first touch.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(BUZZ_MS);
}

export const alarmSound: AlarmSound = {
  prepare,
  setSounding(on) {
    wanted = on;
    if (on) play();
    else if (audio) {
      audio.pause();
      audio.currentTime = 0;
    }
  },
  setVibrating: createPulse(buzz),
};
