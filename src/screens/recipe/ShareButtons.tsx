import { StyleSheet, View } from 'react-native';
import { app } from '@/application/app';
import { Button } from '@/components/common/Button';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout } from '@/theme';
import { asText, ingredientsCopy, recipeCopy } from './recipeCopy';

export function ShareButtons({ recipe }: { recipe: Recipe }) {
  const button = (title: string, copy: typeof recipeCopy) => (
    <Button
      variant="plain"
      icon="share-outline"
      grow={1}
      title={title}
      onPress={() => app.share(asText(copy(recipe, app.saved.getState())))}
    />
  );
  return (
    <View style={[layout.wrap, styles.row]}>
      {button(t('recipe.shareIngredients'), ingredientsCopy)}
      {button(t('recipe.shareRecipe'), recipeCopy)}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 0 } });
