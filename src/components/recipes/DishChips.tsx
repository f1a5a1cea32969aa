import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { dishRoute } from '@/application/dishes';
import { useSaved } from '@/application/app';
import type { SavedState } from '@/application/saved/state';
import { stopText } from '@/application/timers/wording';
import { recipeTitle } from '@/content/recipeIndex';
import { openRecipe } from '@/navigation/actions';
import { layout, useSurfaces } from '@/theme';
import { chipStyles } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The dishes that are being cooked, in the order in which they were begun. */
export const useCookingDishes = (exceptId?: string) =>
  useSaved(
    useShallow(({ dishes }) =>
      Object.keys(dishes).filter((id) => dishes[id]?.place && id !== exceptId),
    ),
  );

function chipText(state: SavedState, id: string) {
  const { place } = dishRoute(state, id);
  return place ? `${recipeTitle(id)} · ${stopText(place)}` : recipeTitle(id);
}

interface Props {
  dishes: string[];
  /** Keeps its text at one size, so that large text leaves the next dish in view. */
  inBar?: boolean;
}

export function DishChips({ dishes, inBar }: Props) {
  const surfaces = useSurfaces();
  const titles = useSaved(useShallow((state) => dishes.map((id) => chipText(state, id))));
  return dishes.map((id, index) => (
    <Touchable
      key={id}
      onPress={() => openRecipe(id)}
      style={[surfaces.card, chipStyles.pill, layout.tightRow, styles.chip]}
    >
      <Text variant={inBar ? 'barLabel' : 'label'} style={layout.shrink}>
        {titles[index]}
      </Text>
      {!inBar && <Icon name="chevron-forward" />}
    </Touchable>
  ));
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, justifyContent: 'space-between' } });
