import type { Activity } from '@/domain/progress/rewards';

export interface StatsPayload {
  statsId: string;
  activity: Activity;
  progress: { eggs: number; level: number; recipesRead: number; badges: number };
}

export interface StatsSink {
  /** Resolves to whether it arrived, and never rejects. */
  send(payload: StatsPayload): Promise<boolean>;
}
