import { View } from 'react-native';
import { ScrollRow } from '@/components/common/ScrollRow';
import { DishChips, useCookingDishes } from '@/components/recipes/DishChips';
import { useSurfaces } from '@/theme';

export function OtherDishes({ exceptId }: { exceptId: string }) {
  const surfaces = useSurfaces();
  const dishes = useCookingDishes(exceptId);
  if (dishes.length === 0) return null;
  return (
    <View style={surfaces.bar}>
      <ScrollRow>
        <DishChips inBar dishes={dishes} />
      </ScrollRow>
    </View>
  );
}
