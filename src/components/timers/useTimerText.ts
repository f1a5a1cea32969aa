import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/app';
import { alarmText, originText } from '@/application/timers/wording';
import type { Timer } from '@/domain/timers/timer';

// Both follow the dish's servings as well as the timer.
export const useAlarmText = (timer: Timer) =>
  useSaved(useShallow((state) => alarmText(state, timer)));

export const useOriginText = (timer: Timer) => useSaved((state) => originText(state, timer));
