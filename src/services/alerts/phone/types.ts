import type { StandingAlert, TimerAlerts } from '../types';

export interface Alarm {
  timerId: string;
  /** When the timer ends, in epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
}

/** One way to make a phone ring. A timer has at most one alarm, so its id names that too. */
export interface AlarmBackend {
  /** False where this way is not allowed. The timer's last alarm has been cancelled first. */
  schedule(alarm: Alarm): Promise<boolean>;
  cancel(timerId: string): Promise<void>;
  /** May name a timer more than once. */
  list(): Promise<Omit<StandingAlert, 'notificationId'>[]>;
}

export type CountdownBackend = Pick<TimerAlerts, 'startLive' | 'endLive' | 'listLive'>;
