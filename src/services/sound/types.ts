/** The alarm that the app itself makes. No call throws, and each may be repeated. */
export interface AlarmSound {
  /** Loads the sound, so that it starts at once later. */
  prepare(): void;
  setSounding(on: boolean): void;
  setVibrating(on: boolean): void;
}
