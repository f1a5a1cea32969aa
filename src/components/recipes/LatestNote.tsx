import { View } from 'react-native';
import { useLog } from '@/application/app';
import { compactNote } from '@/domain/cookLog';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { layout, useSurfaces } from '@/theme';
import { Text } from '../common/Text';

export function LatestNote({ recipeId }: { recipeId: string }) {
  const surfaces = useSurfaces();
  const entry = useLog(({ entries }) =>
    entries.find((each) => each.recipeId === recipeId && each.note !== ''),
  );
  if (!entry) return null;
  return (
    <View testID="latest-note" style={[surfaces.card, layout.padded]}>
      <Text variant="caption">{t('log.latestNote', { date: dayText(entry.createdAt) })}</Text>
      <Text>{compactNote(entry.note)}</Text>
    </View>
  );
}
