import { StyleSheet } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { recipeTitle } from '@/content/recipeIndex';
import { t } from '@/i18n';
import { openRecipe } from '@/navigation/actions';
import { layout, useSurfaces } from '@/theme';
import { chipStyles } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The dishes that are being cooked, in the order in which they were begun. */
export const useCookingDishes = (exceptId?: string) =>
  Object.entries(useSaved((state) => state.dishes)).flatMap(([id, { step }]) =>
    step && id !== exceptId ? [{ id, step }] : [],
  );

interface Props {
  dishes: ReturnType<typeof useCookingDishes>;
  /** Keeps its text at one size, so that large text leaves the next dish in view. */
  inBar?: boolean;
}

export function DishChips({ dishes, inBar }: Props) {
  const surfaces = useSurfaces();
  return dishes.map(({ id, step }) => (
    <Touchable
      key={id}
      onPress={() => openRecipe(id)}
      style={[surfaces.card, chipStyles.pill, layout.tightRow, styles.chip]}
    >
      <Text variant={inBar ? 'barLabel' : 'label'} style={layout.shrink}>
        {t('recipe.atStep', { title: recipeTitle(id), step })}
      </Text>
      {!inBar && <Icon name="chevron-forward" />}
    </Touchable>
  ));
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, justifyContent: 'space-between' } });
