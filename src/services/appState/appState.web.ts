import type { AppStateSource } from './types';

const BEAT_MS = 2000;
/** A hidden tab's timeouts run up to a second late. Anything more means that the device slept. */
const SLACK_MS = 1500;

export const appState: AppStateSource = {
  // A hidden tab keeps running, and its sound is the alarm.
  isInFront: () => true,

  // Timeouts stand still during sleep, and a hidden tab gets no event at waking.
  onChange(listener) {
    // Browsers slow a hidden tab's chain of timeouts to one a minute. A message breaks the chain.
    const { port1, port2 } = new MessageChannel();
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let dueAt = 0;

    function beatWhileHidden() {
      clearTimeout(timeout);
      dueAt = Date.now() + BEAT_MS;
      if (document.hidden) timeout = setTimeout(() => port2.postMessage(null), BEAT_MS);
    }
    function onVisibilityChange() {
      beatWhileHidden();
      listener();
    }
    port1.onmessage = () => {
      const hasSlept = Date.now() - dueAt > SLACK_MS;
      beatWhileHidden();
      if (hasSlept) listener();
    };

    beatWhileHidden();
    document.addEventListener('visibilitychange', onVisibilityChange);
    return () => {
      clearTimeout(timeout);
      port1.close();
      document.removeEventListener('visibilitychange', onVisibilityChange);
    };
  },
};
