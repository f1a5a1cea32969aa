/** Android mutes an app's sound that comes sooner than this after its last. */
const RATE_LIMIT_MS = 1000;

/** The one sound that notifications have on a whole phone. Nothing resumes one that was ended. */
export function fakeSpeaker(os) {
  let playing = null;
  let lastAt = -Infinity;

  const speaker = {
    /** When a notification began its sound. */
    sounded: [] as number[],
    inCall: false,
    isSounding: () => playing !== null && playing.until > performance.now(),

    play(id, milliseconds) {
      const now = performance.now();
      if (os === 'android' && now - lastAt < RATE_LIMIT_MS) return speaker.end(id);
      lastAt = now;
      if (speaker.inCall) return;
      playing = { id, until: now + milliseconds };
      speaker.sounded.push(Date.now());
    },
    /** When a notification leaves the screen. */
    end(id) {
      if (playing?.id === id) playing = null;
    },
    /** The shade is opened, or another app makes a sound. */
    interrupt: () => void (playing = null),
  };
  return speaker;
}
