export type AlertPermission =
  | 'granted'
  /** Alerts sound, but a locked iPhone's silent switch mutes them: AlarmKit is absent or refused. */
  | 'ringerOnly'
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
  /** Such as "4:10" while paused, when the two times mean nothing. */
  pausedTimeLeft: string | null;
}

export interface Alert {
  timerId: string;
  /** When the timer ends, in epoch milliseconds. */
  fireAt: number;
  label: string;
  body: string;
}

export type ListedAlert =
  /** As it was given to `schedule`. A stopped one was ended by the system's own Stop. */
  | (Alert & { status: 'standing' | 'stopped' })
  /** Something of it may be left, but it cannot be relied on to ring. */
  | { timerId: string; status: 'broken' };

export interface AlertResponse {
  timerId: string;
  action: 'open' | 'stop' | 'extend';
}

/** Any call may reject or never answer. The caller then lists the alerts and tries again. */
export interface TimerAlerts {
  /**
   * Sets the timer's one alert and its repeats, in place of any that it had. With a time that has
   * passed, they begin at once. The alert's id is the timer's, or null without permission.
   */
  schedule(timerId: string, fireAt: number, label: string, body: string): Promise<string | null>;
  /** Removes the alert and its repeats, pending or shown. */
  cancel(notificationId: string): Promise<void>;
  /** Every alert that has not been cancelled. */
  list(): Promise<ListedAlert[]>;
  /** Only the latest alert sounds, and an earlier one does not resume when it ends. */
  readonly hasOneSound: boolean;
  /** The system has a Stop of its own, which shows only in `list`. */
  readonly hasOwnStop: boolean;
  /** Starts a countdown, or updates `liveActivityId` if it still exists. Null if the system refuses. */
  startLive(
    timerId: string,
    countdown: Countdown,
    liveActivityId: string | null,
  ): Promise<string | null>;
  endLive(liveActivityId: string): Promise<void>;
  listLive(): Promise<string[]>;
  permissionStatus(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Opens the system's page for `permission`. Null where an app cannot, as in a browser. */
  readonly openSettings: ((permission: AlertPermission) => Promise<void>) | null;
  /**
   * Sets the one handler, which also gets the tap that launched the app. With no screen, Android
   * keeps the app running only until the handler's promise settles.
   */
  onResponse(handler: (response: AlertResponse) => Promise<void>): void;
}
