import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { recipeTitle } from '@/content/recipeIndex';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';

export function WaitingDrafts() {
  const recipeIds = useSaved(useShallow(({ drafts }) => Object.keys(drafts)));
  return recipeIds.map((id) => (
    <Button
      key={id}
      variant="accent"
      icon="pencil"
      title={t('log.waiting', { title: recipeTitle(id) })}
      onPress={() => openLogEntry(id)}
    />
  ));
}
