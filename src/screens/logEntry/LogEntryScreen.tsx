import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { servingsOf } from '@/application/dishes';
import { kitchen, useSaved, useSession } from '@/application/kitchen';
import { saveFailedText } from '@/application/saved/notices';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { Notice } from '@/components/common/Notice';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Dock } from '@/components/layout/Dock';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { ServingsStepper } from '@/components/recipes/ServingsStepper';
import { MAX_NOTE_LENGTH, textLength } from '@/domain/input/text';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { lengthError } from '@/i18n/lengthError';
import { openTab } from '@/navigation/actions';
import { layout } from '@/theme';
import { withRecipe } from '../errors/withRecipe';
import { AttachedPhoto } from './AttachedPhoto';
import { LeaveGuard } from './LeaveGuard';

function TimersToClose({ recipeId }: { recipeId: string }) {
  const labels = useSaved(({ timers }) =>
    timers.flatMap((timer) => (timer.recipeId === recipeId ? [timer.label] : [])).join(', '),
  );
  return labels ? <Notice icon="timer-outline" message={t('log.willClose', { labels })} /> : null;
}

function LogEntry({ recipe }: { recipe: Recipe }) {
  const [servings, setServings] = useState(() => servingsOf(kitchen.saved.getState(), recipe));
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<'saved' | 'failed' | null>(null);
  const photo = useStore(kitchen.photoDraft.store, (draft) => draft.photo);
  const isSaving = useRef(false);

  const note = typed.trim();
  const length = textLength(note);
  const noteError = lengthError(t('log.note'), length, MAX_NOTE_LENGTH);

  useEffect(() => kitchen.photoDraft.clear, []);
  // Leaving waits for a render, in which the guard is lifted.
  useEffect(() => {
    if (outcome === 'saved') openTab('Progress');
  }, [outcome]);

  async function save() {
    if (noteError || isSaving.current) return;
    isSaving.current = true;
    const stored = await kitchen.log.add({ recipeId: recipe.id, servings, note, photo });
    isSaving.current = stored;
    setOutcome(stored ? 'saved' : 'failed');
  }

  const saveFailed = useSession(saveFailedText);
  const dock = (
    <Dock details={outcome === 'failed' && <Notice urgent message={saveFailed} />}>
      <Button grow={1} title={t('log.save')} onPress={save} />
    </Dock>
  );

  return (
    <Screen title={t('log.entryTitle')} dock={dock}>
      <Page>
        <View style={layout.row}>
          <Picture imageKey={`${recipe.imageKey}-thumb`} style={pictureStyles.thumbnail} />
          <Text variant="title" style={layout.fill}>
            {recipe.title}
          </Text>
        </View>
        <ServingsStepper servings={servings} onChange={setServings} />
        <TextField
          multiline
          label={t('log.note')}
          placeholder={t('log.noteExample')}
          hint={t('log.noteLength', { length, most: MAX_NOTE_LENGTH })}
          error={noteError}
          value={typed}
          onChangeText={setTyped}
        />
        <TimersToClose recipeId={recipe.id} />
        <AttachedPhoto recipeId={recipe.id} photo={photo} />
      </Page>
      <LeaveGuard active={outcome !== 'saved' && (note !== '' || photo !== null)} />
    </Screen>
  );
}

export const LogEntryScreen = withRecipe(LogEntry);
