import { StyleSheet, View } from 'react-native';
import { pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { LatestNote } from '@/components/recipes/LatestNote';
import type { Recipe } from '@/domain/recipe';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { layout, radius } from '@/theme';
import { RecipePicture } from './RecipePicture';
import { factsText } from './recipeWords';

interface Props {
  recipe: Recipe;
  scaled: ScaledRecipe;
  inView: boolean;
}

export const Intro = ({ recipe, scaled, inView }: Props) => (
  <View style={layout.stack}>
    <RecipePicture
      imageKey={recipe.imageKey}
      inView={inView}
      style={[pictureStyles.wide, styles.picture]}
    />
    <Text variant="label">{factsText(recipe, scaled)}</Text>
    <Text>{scaled.summary}</Text>
    {recipe.softEgg && <Text variant="caption">{t(`recipe.softEgg.${scaled.measures}`)}</Text>}
    <LatestNote recipeId={recipe.id} />
  </View>
);

const styles = StyleSheet.create({ picture: { borderRadius: radius.hero } });
