import { memo } from 'react';
import { kitchen, useSaved } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Rail } from '@/components/common/Rail';
import { Dock } from '@/components/layout/Dock';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { TimerChip } from '@/components/timers/TimerChip';
import type { Recipe } from '@/domain/recipe';
import { soonestFirst } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';

export const RecipeDock = memo(function RecipeDock({ recipe: { id } }: { recipe: Recipe }) {
  const timers = useSaved((state) => state.timers);
  const isCooking = timers.some(({ recipeId }) => recipeId === id);
  const details = !useIsCramped() && timers.length > 0 && (
    <Rail inset>
      {soonestFirst(timers).map((timer) => (
        <TimerChip key={timer.id} timer={timer} timeFirst />
      ))}
    </Rail>
  );

  return (
    <Dock details={details}>
      {isCooking && (
        <Button
          look="outlined"
          grow={1}
          title={t('recipe.stopCooking')}
          onPress={() => kitchen.timers.stopCooking(id)}
        />
      )}
      <Button grow={9} title={t('recipe.madeThis')} onPress={() => openLogEntry(id)} />
    </Dock>
  );
});
