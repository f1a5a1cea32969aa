import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/app';
import { nextAlarmRows } from '@/domain/timers/alarmRows';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { useIsCramped } from '../layout/useIsCramped';

export const MOST_ALARM_ROWS = 2;

export const useRingingTimers = () =>
  useSaved(useShallow(({ timers }) => timers.filter(isRinging)));

/** The timers that have a row in the ringing bar, each as it was when it last rang. */
export function useAlarmRows(most = MOST_ALARM_ROWS, exceptId?: string) {
  const isCramped = useIsCramped();
  const ringing = useRingingTimers();
  const [shown, setShown] = useState<Timer[]>([]);
  const rows = nextAlarmRows(shown, ringing, isCramped ? Math.min(1, most) : most, exceptId);
  if (!shallow(rows, shown)) setShown(rows);
  return rows;
}
