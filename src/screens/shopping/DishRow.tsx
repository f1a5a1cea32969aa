import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { servingsOf } from '@/application/dishes';
import { app, useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useLinesHeight } from '@/components/layout/largeText';
import { durationText } from '@/components/recipes/durationText';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import { tables } from '@/content/scaleRecipe';
import type { Recipe } from '@/domain/recipe';
import { timesWith } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openRecipe } from '@/navigation/actions';
import { size, spacing, useFontScale, useSurfaces } from '@/theme';

interface Props {
  recipe: Recipe;
  isListed: boolean;
  onRemove: () => void;
}

/** A removed dish keeps its row and its height, with Undo where the stepper was. */
export function DishRow({ recipe, isListed, onRemove }: Props) {
  const { id, title } = recipe;
  const surfaces = useSurfaces();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const oneLine = useLinesHeight(1);
  const servings = useSaved((state) => servingsOf(state, recipe));
  const measures = useSaved(({ settings }) => settings.measures);
  const boil = useSaved((state) => state.boil);
  const { totalMinutes } = timesWith(tables, recipe, { servings, measures, boil });
  const isStacked = width < size.fullHeader || fontScale > 1;
  const minHeight = Math.max(size.button, oneLine);

  const control = (
    <View style={[{ minHeight }, styles.control, isStacked ? styles.below : styles.beside]}>
      {isListed ? (
        <ServingsStepper
          dish={title}
          servings={servings}
          onChange={(count) => app.dishes.setServings(id, count)}
        />
      ) : (
        <Button
          variant="outlined"
          title={t('common.undo')}
          aria-label={t('shopping.undo', { title })}
          onPress={() => app.dishes.setOnShoppingList(id, true)}
        />
      )}
    </View>
  );

  return (
    <View style={[surfaces.card, styles.card]}>
      <View style={styles.row}>
        <Touchable onPress={() => openRecipe(id)} style={styles.name}>
          <Text variant="label" color={isListed ? 'text' : 'textSecondary'}>
            {title}
          </Text>
          <Text variant="caption">
            {isListed ? durationText(totalMinutes) : t('shopping.removed')}
          </Text>
        </Touchable>
        {!isStacked && control}
        <View style={styles.remove}>
          {isListed && (
            <IconButton icon="close" label={t('shopping.remove', { title })} onPress={onRemove} />
          )}
        </View>
      </View>
      {isStacked && control}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.ms, paddingVertical: spacing.sm, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1, justifyContent: 'center' },
  control: { justifyContent: 'center' },
  beside: { width: 154 },
  below: { marginRight: spacing.ms },
  remove: { width: size.target },
});
