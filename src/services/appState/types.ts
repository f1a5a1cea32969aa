export interface AppStateSource {
  /** True while the app can run its timers and make a sound. */
  isInFront(): boolean;
  /** Called when the cook leaves or comes back, or the device wakes. Returns a function that unsubscribes. */
  onChange(listener: () => void): () => void;
}
