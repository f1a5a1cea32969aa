/** An alert sounds at zero and then every 30 s for two minutes. */
export const ALERT_OFFSETS_SEC = [0, 30, 60, 90, 120];
/** Android also repeats each minute up to ten, since any other notification can cut the sound off. */
export const ANDROID_OFFSETS_SEC = [...ALERT_OFFSETS_SEC, 180, 240, 300, 360, 420, 480, 540, 600];
export const ALERT_SOUND_SEC = 29;
