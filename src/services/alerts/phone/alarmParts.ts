import type { NotificationRequest } from 'expo-notifications';

/** An alarm is several notifications, its parts: the alert and each repeat. */
export interface AlarmPart {
  timerId: string;
  /** When the timer ends, the same in every part. */
  fireAt: number;
}

const PART_ID = /^alarm:(.+):\d+$/;

export const partId = (timerId: string, index: number) => `alarm:${timerId}:${index}`;

/** Null for any other notification, such as a countdown. */
export function readPart({ identifier, content }: NotificationRequest): AlarmPart | null {
  const timerId = PART_ID.exec(identifier)?.[1];
  return timerId ? { timerId, fireAt: Number(content.data?.fireAt) } : null;
}
