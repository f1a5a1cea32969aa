import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import { useOriginText } from '@/components/timers/useTimerText';
import { findRecipeEntry } from '@/content/recipeIndex';
import { thumbnailKey } from '@/domain/pictures/catalogue';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openOrigin } from '@/navigation/actions';
import { layout, useSurfaces } from '@/theme';

export function OriginCard({ timer }: { timer: Timer }) {
  const surfaces = useSurfaces();
  const origin = useOriginText(timer);
  const recipe = findRecipeEntry(timer.recipeId);
  if (!recipe) return null;
  return (
    <Touchable
      onPress={() => openOrigin(timer)}
      style={[surfaces.card, layout.row, layout.compact]}
    >
      <Picture imageKey={thumbnailKey(recipe.imageKey)} style={pictureStyles.small} />
      <View style={layout.fill}>
        <Text variant="label">{origin}</Text>
        <Text variant="caption">{t('timers.openRecipe')}</Text>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}
