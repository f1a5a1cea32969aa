export interface Clock {
  /** Epoch milliseconds. Jumps when the device's clock is set. */
  now(): number;
  /** Milliseconds that never run backwards, but may stand still while the device sleeps. */
  steady(): number;
  /** Returns a function that cancels the call. */
  after(milliseconds: number, callback: () => void): () => void;
}
