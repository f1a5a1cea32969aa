import { StyleSheet, View } from 'react-native';
import { useSaved } from '@/application/app';
import { thumbnailKey } from '@/domain/pictures/catalogue';
import type { RecipeEntry } from '@/domain/recipe';
import { t } from '@/i18n';
import { openRecipe } from '@/navigation/actions';
import { layout, spacing, useSurfaces } from '@/theme';
import { Icon } from '../common/Icon';
import { Picture, pictureStyles } from '../common/Picture';
import { Touchable } from '../common/Touchable';
import { Text } from '../common/Text';
import { recipeFacts } from './recipeFacts';

interface Props {
  recipe: RecipeEntry;
  /** Why a search lists it. */
  why?: string;
  inView?: boolean;
}

export function RecipeRow({ recipe, why, inView }: Props) {
  const surfaces = useSurfaces();
  const read = useSaved(({ progress }) => progress.recipes[recipe.id]?.read);
  const facts = recipeFacts(recipe, recipe.baseServings);
  return (
    <Touchable
      aria-label={[recipe.title, facts, why, read && t('recipes.read')].filter(Boolean).join(', ')}
      onPress={() => openRecipe(recipe.id)}
      style={[surfaces.card, layout.row, layout.compact, styles.row]}
    >
      <Picture
        imageKey={thumbnailKey(recipe.imageKey)}
        inView={inView}
        style={pictureStyles.thumbnail}
      />
      <View style={layout.fill}>
        <Text variant="label">{recipe.title}</Text>
        <Text variant="caption">{facts}</Text>
        {!!why && (
          <Text variant="caption" color="textAction">
            {why}
          </Text>
        )}
      </View>
      {read && <Icon name="checkmark-circle" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.ms } });
