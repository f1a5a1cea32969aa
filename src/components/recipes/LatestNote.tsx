import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { kitchen } from '@/application/kitchen';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { layout, useSurfaces } from '@/theme';
import { Text } from '../common/Text';

export function LatestNote({ recipeId }: { recipeId: string }) {
  const surfaces = useSurfaces();
  const entry = useStore(kitchen.log.latestNotes.store, (notes) => notes[recipeId]);
  useEffect(() => void kitchen.log.latestNotes.load(recipeId), [recipeId]);
  if (!entry) return null;
  return (
    <View testID="latest-note" style={[surfaces.card, layout.padded]}>
      <Text variant="caption">{t('log.latestNote', { date: dayText(entry.createdAt) })}</Text>
      <Text>{entry.note}</Text>
    </View>
  );
}
