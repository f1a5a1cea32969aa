import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLog } from '@/application/app';
import { openTab } from '@/navigation/actions';

/** Goes to Progress when another tab saves this draft, where a blank form would invite a second entry. */
export function useLeaveOnceSaved(draftId: string | undefined) {
  const [shownId, setShownId] = useState(draftId);
  if (draftId && draftId !== shownId) setShownId(draftId);
  const isSaved = useLog(({ entries }) => entries.some(({ id }) => id === shownId));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSaved && isFocused) openTab('Progress');
  }, [isSaved, isFocused]);
}
