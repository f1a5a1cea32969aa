import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { recipeFacts } from '@/components/recipes/recipeFacts';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout, radius } from '@/theme';
import { ViewModeSwitch } from './ViewModeSwitch';

export function Intro({ recipe }: { recipe: Recipe }) {
  return (
    <View style={layout.stack}>
      {useIsCramped() && <ViewModeSwitch />}
      <Picture imageKey={recipe.imageKey} style={[pictureStyles.wide, styles.picture]} />
      <Text variant="caption">{`${t(`recipes.category.${recipe.category}`)} · ${recipeFacts(recipe)}`}</Text>
      <Text>{recipe.summary}</Text>
      {recipe.softEgg && <Notice message={t('recipe.softEgg')} />}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.hero } });
