/** An alert sounds at zero and then every 30 s for two minutes. */
export const ALERT_OFFSETS_SEC = [0, 30, 60, 90, 120];
export const ALERT_SOUND_SEC = 29;
