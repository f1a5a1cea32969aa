import type { Alert, ListedAlert, TimerAlerts } from '../types';

export const BACKEND_NAMES = ['alarmKit', 'notifyKit', 'notifications'] as const;

export interface Alarm extends Alert {
  /** When it begins to ring: `fireAt`, or as soon after as the system takes. */
  ringsAt: number;
  mayNotify: boolean;
  /** False once a later call for the same timer has overtaken this one. */
  isWanted(): boolean;
}

/** What the system holds at one moment. */
export interface AlarmSnapshot {
  timerIds: string[];
  /** For an alarm that this backend was given. */
  statusOf(timerId: string, ringsAt: number): ListedAlert['status'];
}

/** One way to make a phone ring. It remembers nothing. */
export interface AlarmBackend {
  name: (typeof BACKEND_NAMES)[number];
  /** Replaces the timer's last alarm. False where this way is not allowed. */
  schedule(alarm: Alarm): Promise<boolean>;
  cancel(timerId: string): Promise<void>;
  list(): Promise<AlarmSnapshot>;
}

export type CountdownBackend = Pick<TimerAlerts, 'startLive' | 'endLive' | 'listLive'>;
