import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaved } from '@/application/kitchen';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { openRecipe } from '@/navigation/actions';
import { layout, spacing } from '@/theme';
import { Icon } from '../common/Icon';
import { Picture, pictureStyles } from '../common/Picture';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { recipeFacts } from './recipeFacts';

export const RecipeRow = memo(function RecipeRow({ recipe }: { recipe: Recipe }) {
  const read = useSaved(({ progress }) => progress.recipes[recipe.id]?.read);
  const facts = recipeFacts(recipe);
  return (
    <Tap
      aria-label={[recipe.title, facts, read && t('recipes.read')].filter(Boolean).join(', ')}
      onPress={() => openRecipe(recipe.id)}
      style={[layout.card, layout.row, layout.snug, styles.row]}
    >
      <Picture imageKey={`${recipe.imageKey}-thumb`} style={pictureStyles.thumbnail} />
      <View style={layout.fill}>
        <Text variant="label">{recipe.title}</Text>
        <Text variant="caption">{facts}</Text>
      </View>
      {read && <Icon name="checkmark-circle" />}
    </Tap>
  );
});

const styles = StyleSheet.create({ row: { paddingRight: spacing.ms } });
