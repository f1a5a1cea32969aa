import type * as Audio from 'expo-audio';
import type * as Haptics from 'expo-haptics';
import { expect, test, vi } from 'vitest';
import { runOnFakeClock } from './doubles/phone';

const settle = () => vi.advanceTimersByTimeAsync(0);

async function launch() {
  /** The players that expo-audio knows. It resumes those it paused, whatever was called since. */
  const players = new Set<{ playing: boolean; loop: boolean }>();
  const audio = {
    preload: vi.fn<typeof Audio.preload>(async () => {}),
    setAudioModeAsync: vi.fn<typeof Audio.setAudioModeAsync>(async () => {}),
    createAudioPlayer: vi.fn<typeof Audio.createAudioPlayer>(() => {
      const player = {
        playing: false as boolean,
        loop: false,
        play: (): void => void (player.playing = true),
        pause: (): void => void (player.playing = false),
        remove: (): void => void players.delete(player),
        release: () => {},
      } satisfies Partial<Audio.AudioPlayer>;
      players.add(player);
      return player as unknown as Audio.AudioPlayer;
    }),
  };
  const buzz = vi.fn<typeof Haptics.notificationAsync>(async () => {});
  vi.resetModules();
  vi.doMock('expo-audio', () => audio);
  vi.doMock('expo-haptics', () => ({ notificationAsync: buzz, NotificationFeedbackType: {} }));
  vi.doMock('@/services/sound/loopFile', () => ({ loopFile: 7 }));
  const { alarmSound } = await import('@/services/sound/alarmSound');
  return { alarmSound, audio, buzz, players };
}

runOnFakeClock();

test('loops one sound, in silent mode too, however often it is asked', async () => {
  const { alarmSound, audio, players } = await launch();
  alarmSound.prepare();
  alarmSound.setSounding(true);
  alarmSound.setSounding(true);
  await settle();
  expect([...players]).toMatchObject([{ playing: true, loop: true }]);
  expect(audio.setAudioModeAsync.mock.lastCall?.[0].playsInSilentMode).toBe(true);
});

test('leaves no player for the library to resume once it is stopped', async () => {
  const { alarmSound, players } = await launch();
  alarmSound.setSounding(true);
  await settle();
  const [player] = players;
  alarmSound.setSounding(false);
  expect([player?.playing, players.size]).toEqual([false, 0]);
});

test('plays on after a call has paused it', async () => {
  const { alarmSound, players } = await launch();
  alarmSound.setSounding(true);
  await settle();
  for (const player of players) player.playing = false;
  await vi.advanceTimersByTimeAsync(1000);
  expect([...players]).toMatchObject([{ playing: true }]);
});

test('stays silent when it is stopped before it has started', async () => {
  const { alarmSound, players } = await launch();
  alarmSound.setSounding(true);
  alarmSound.setSounding(false);
  await settle();
  expect(players.size).toBe(0);
});

test('survives faults of the audio system, and sounds a second later', async () => {
  const { alarmSound, audio, players } = await launch();
  audio.preload.mockRejectedValue(new Error('No file'));
  audio.setAudioModeAsync.mockRejectedValue(new Error('In a call'));
  audio.createAudioPlayer.mockThrowOnce(new Error('No decoder'));
  alarmSound.prepare();
  alarmSound.setSounding(true);
  await vi.advanceTimersByTimeAsync(1000);
  expect([...players]).toMatchObject([{ playing: true }]);
});

test('vibrates at once and every second until it is stopped', async () => {
  const { alarmSound, buzz } = await launch();
  alarmSound.setVibrating(true);
  alarmSound.setVibrating(true);
  await vi.advanceTimersByTimeAsync(2000);
  alarmSound.setVibrating(false);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(buzz).toHaveBeenCalledTimes(3);
});
