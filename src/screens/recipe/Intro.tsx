import { StyleSheet, View } from 'react-native';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { durationText } from '@/components/recipes/durationText';
import { LatestNote } from '@/components/recipes/LatestNote';
import { recipeFacts } from '@/components/recipes/recipeFacts';
import type { Recipe } from '@/domain/recipe';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { layout, radius } from '@/theme';

interface Props {
  recipe: Recipe;
  scaled: ScaledRecipe;
  inView: boolean;
}

export function Intro({ recipe, scaled, inView }: Props) {
  const { totalMinutes, handsOnMinutes, makes, summary } = scaled;
  const facts = [
    recipeFacts({ totalMinutes, difficulty: recipe.difficulty }),
    handsOnMinutes && t('recipe.handsOn', { time: durationText(handsOnMinutes) }),
    makes && t('recipe.makes', { what: makes }),
  ];
  return (
    <View style={layout.stack}>
      <Picture
        imageKey={recipe.imageKey}
        inView={inView}
        style={[pictureStyles.wide, styles.picture]}
      />
      <Text variant="label">{facts.filter(Boolean).join(' · ')}</Text>
      <Text>{summary}</Text>
      {recipe.softEgg && <Text variant="caption">{t('recipe.softEgg')}</Text>}
      <LatestNote recipeId={recipe.id} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.hero } });
