import { kitchen, useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { ScrollRow } from '@/components/common/ScrollRow';
import { Dock } from '@/components/layout/Dock';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { TimerChip } from '@/components/timers/TimerChip';
import type { Recipe } from '@/domain/recipe';
import { soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';

export function RecipeDock({ recipe: { id } }: { recipe: Recipe }) {
  const timers = useSaved((state) => state.timers);
  const isCooking = timers.some(({ recipeId }) => recipeId === id);
  const details = !useIsCramped() && timers.length > 0 && (
    <ScrollRow inset>
      {soonestFirst(timers).map((timer) => (
        <TimerChip key={timer.id} timer={timer} timeFirst />
      ))}
    </ScrollRow>
  );

  return (
    <Dock details={details}>
      {isCooking && (
        <Button
          variant="outlined"
          grow={1}
          title={t('recipe.stopCooking')}
          onPress={() => kitchen.timers.stopCooking(id)}
        />
      )}
      <Button grow={9} title={t('recipe.madeThis')} onPress={() => openLogEntry(id)} />
    </Dock>
  );
}
