import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { recipeFacts } from '@/components/recipes/recipeFacts';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout, radius } from '@/theme';

export const Intro = memo(function Intro({ recipe }: { recipe: Recipe }) {
  return (
    <View style={layout.stack}>
      <Picture imageKey={recipe.imageKey} style={[pictureStyles.wide, styles.picture]} />
      <Text variant="caption">{`${t(`recipes.category.${recipe.category}`)} · ${recipeFacts(recipe)}`}</Text>
      <Text>{recipe.summary}</Text>
      {recipe.softEgg && <Notice message={t('recipe.softEgg')} />}
    </View>
  );
});

const styles = StyleSheet.create({ picture: { borderRadius: radius.hero } });
