import { afterEach, expect, test, vi } from 'vitest';
import { runOnFakeClock } from './doubles/phone';

/** A page just after a reload: untouched, so that it may not play or vibrate. */
async function reload() {
  const page = new EventTarget();
  const userActivation = { hasBeenActive: false, isActive: false };
  const vibrate = vi.fn();
  const audio = {
    loop: false,
    paused: true,
    load: vi.fn(() => void (audio.paused = true)),
    pause: () => void (audio.paused = true),
    async play() {
      if (!userActivation.hasBeenActive) throw new Error('NotAllowedError');
      audio.paused = false;
    },
  };
  vi.stubGlobal('window', page);
  vi.stubGlobal('navigator', { userActivation, vibrate });
  vi.stubGlobal('Audio', function () {
    return audio;
  });
  vi.resetModules();
  vi.doMock('@/services/sound/loopFile', () => ({ loopFile: '/loop.wav' }));
  const { alarmSound } = await import('@/services/sound/alarmSound.web');

  function touch(gesture = 'pointerup') {
    Object.assign(userActivation, { hasBeenActive: true, isActive: true });
    page.dispatchEvent(new Event(gesture));
  }
  return { alarmSound, audio, vibrate, touch };
}

runOnFakeClock();
afterEach(() => void vi.unstubAllGlobals());

test.each(['pointerup', 'keydown'])('a blocked sound starts at the first %s', async (gesture) => {
  const { alarmSound, audio, touch } = await reload();
  alarmSound.setSounding(true);
  expect(audio.paused).toBe(true);
  touch(gesture);
  expect(audio).toMatchObject({ paused: false, loop: true });
  alarmSound.setSounding(false);
  expect(audio.paused).toBe(true);
});

test('a sound that a call or a media key pauses is back in a second, until Stop', async () => {
  const { alarmSound, audio, touch } = await reload();
  touch();
  alarmSound.setSounding(true);
  audio.pause();
  vi.advanceTimersByTime(1000);
  expect(audio.paused).toBe(false);
  alarmSound.setSounding(false);
  vi.advanceTimersByTime(5000);
  expect(audio.paused).toBe(true);
});

test('a touch does not start a sound that is no longer wanted', async () => {
  const { alarmSound, audio, touch } = await reload();
  alarmSound.setSounding(true);
  alarmSound.setSounding(false);
  touch();
  expect(audio.paused).toBe(true);
});

test('the first touch, and no other, loads the sound for Safari', async () => {
  const { alarmSound, audio, touch } = await reload();
  alarmSound.prepare();
  touch();
  touch();
  expect(audio.load).toHaveBeenCalledOnce();
});

test('vibrates only once the page has been touched', async () => {
  const { alarmSound, vibrate, touch } = await reload();
  alarmSound.setVibrating(true);
  expect(vibrate).not.toHaveBeenCalled();
  touch();
  vi.advanceTimersByTime(1000);
  expect(vibrate).toHaveBeenCalledOnce();
});
