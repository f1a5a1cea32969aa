import { useState } from 'react';
import { View } from 'react-native';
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
import type { RecipeEntry } from '@/domain/recipe';
import { t } from '@/i18n';
import { lengthError } from '@/i18n/lengthError';
import { openTab } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';
import { withRecipeEntry } from '../errors/withRecipeEntry';
import { AttachedPhoto } from './AttachedPhoto';
import { DiscardButton } from './DiscardButton';

function TimersToClose({ recipeId }: { recipeId: string }) {
  const labels = useSaved(({ timers }) =>
    timers.flatMap((timer) => (timer.recipeId === recipeId ? [timer.label] : [])).join(', '),
  );
  return labels ? <Notice icon="timer-outline" message={t('log.willClose', { labels })} /> : null;
}

function LogEntry({ recipe, navigation }: ScreenProps<'LogEntry'> & { recipe: RecipeEntry }) {
  const [servings, setServings] = useState(() => servingsOf(kitchen.saved.getState(), recipe));
  const [refusal, setRefusal] = useState<'note' | 'storage' | null>(null);
  const draft = useSaved(({ drafts }) => drafts[recipe.id]);
  const saveFailed = useSession(saveFailedText);

  const note = draft?.note ?? '';
  const length = textLength(note.trim());
  const noteError = lengthError(t('log.note'), length, MAX_NOTE_LENGTH);

  function type(text: string) {
    setRefusal(null);
    kitchen.drafts.setNote(recipe.id, text);
  }

  async function save() {
    if (noteError) return setRefusal('note');
    if (!(await kitchen.log.add({ recipeId: recipe.id, servings }))) return setRefusal('storage');
    if (navigation.isFocused()) openTab('Progress');
  }

  // The field may be scrolled away, so the reason stands by the button that was tapped.
  const reason = refusal && { note: noteError, storage: saveFailed }[refusal];
  const dock = (
    <Dock details={reason && <Notice urgent message={reason} />}>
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
          value={note}
          onChangeText={type}
        />
        <TimersToClose recipeId={recipe.id} />
        <AttachedPhoto recipeId={recipe.id} />
        {draft && <DiscardButton recipeId={recipe.id} />}
      </Page>
    </Screen>
  );
}

export const LogEntryScreen = withRecipeEntry<ScreenProps<'LogEntry'>>(LogEntry);
