export type AlertPermission =
  | 'granted'
  /** Alerts show, but Android may deliver them minutes late. */
  | 'inexact'
  /** Alerts show, but iOS has their sound turned off. */
  | 'muted'
  | 'denied'
  | 'unasked';

/** What a lock screen shows for one timer. Times are in epoch milliseconds. */
export interface Countdown {
  label: string;
  /** Where the progress starts. Always before `endsAt`. */
  startedAt: number;
  endsAt: number;
  /** The remaining time as text while paused, when the two times mean nothing. */
  pausedAt: string | null;
}

export interface StandingAlert {
  notificationId: string;
  timerId: string;
  /** Exactly as it was given to `schedule`. NaN if that cannot be told, or it stands only in part. */
  fireAt: number;
}

export interface Standing {
  /** One for each `schedule` of which anything is still pending or shown. */
  alerts: StandingAlert[];
  liveActivityIds: string[];
}

export interface AlertResponse {
  timerId: string;
  action: 'open' | 'stop' | 'extend';
}

/** Any call may reject. The caller then looks at what stands and tries again. */
export interface TimerAlerts {
  /** True where an alert makes its own sound with the app in front. */
  readonly soundsInFront: boolean;
  /** True where the silent switch mutes an alert on a locked phone. */
  readonly obeysSilentSwitch: boolean;
  /** The alert and its repeats. Null without permission. */
  schedule(timerId: string, fireAt: number, label: string, body: string): Promise<string | null>;
  /** Removes the alert and its repeats, pending or shown. */
  cancel(notificationId: string): Promise<void>;
  /** Updates the countdown `liveActivityId` if given. Null where the system refuses one. */
  startLive(
    timerId: string,
    countdown: Countdown,
    liveActivityId: string | null,
  ): Promise<string | null>;
  endLive(liveActivityId: string): Promise<void>;
  list(): Promise<Standing>;
  permissionStatus(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Opens the system page that mends `permission`. Null where an app cannot, as in a browser. */
  readonly openSettings: ((permission: AlertPermission) => Promise<void>) | null;
  /** Also reports, once, the tap that launched the app. Returns a function that unsubscribes. */
  onResponse(listener: (response: AlertResponse) => void): () => void;
}
