import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { app, useSession } from '@/application/app';
import { spacing } from '@/theme';

/** Brings a just saved entry to the top, once it and the summary above it have been laid out. */
export function useScrollToNewEntry(list: RefObject<FlatList | null>) {
  const newId = useSession((session) => session.newestEntryId);
  const isFocused = useIsFocused();
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [laidOutId, setLaidOutId] = useState<string>();

  useEffect(() => {
    if (!isFocused || !summaryHeight || newId !== laidOutId) return;
    // The log's heading is the summary's last line, and stays in view.
    list.current?.scrollToOffset({ offset: summaryHeight - spacing.lg, animated: false });
    app.session.setState({ newestEntryId: null });
  }, [isFocused, summaryHeight, newId, laidOutId, list]);

  return {
    onSummaryLayout: (event: LayoutChangeEvent) =>
      setSummaryHeight(event.nativeEvent.layout.height),
    onEntryLayout(id: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
      // A browser lays out a screen that is under another with no height.
      if (layout.height && id === app.log.store.getState().entries[0]?.id) setLaidOutId(id);
    },
  };
}
