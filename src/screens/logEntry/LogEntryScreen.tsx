import { useState } from 'react';
import { View } from 'react-native';
import { app, useSaved, useSession } from '@/application/app';
import { blankDraft } from '@/application/log/drafts';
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
import { findRecipeEntry, recipeTitle } from '@/content/recipeIndex';
import { MAX_NOTE_LENGTH, textLength } from '@/domain/input/text';
import { thumbnailKey } from '@/domain/pictures/catalogue';
import { t } from '@/i18n';
import { lengthError } from '@/i18n/lengthError';
import { openTab } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';
import { withKnownRecipe } from '../errors/withKnownRecipe';
import { AttachedPhoto } from './AttachedPhoto';
import { DiscardButton } from './DiscardButton';
import { useLeaveOnceSaved } from './useLeaveOnceSaved';

function TimersToClose({ recipeId }: { recipeId: string }) {
  const labels = useSaved(({ timers }) =>
    timers.flatMap((timer) => (timer.recipeId === recipeId ? [timer.label] : [])).join(', '),
  );
  return labels ? <Notice icon="timer-outline" message={t('log.willClose', { labels })} /> : null;
}

function LogEntry({ route, navigation }: ScreenProps<'LogEntry'>) {
  const { id } = route.params;
  const [refusal, setRefusal] = useState<'note' | 'storage' | null>(null);
  const draft = useSaved(({ drafts }) => drafts[id]);
  const servings = useSaved((state) => (state.drafts[id] ?? blankDraft(state, id)).servings);
  const saveFailed = useSession(saveFailedText);
  useLeaveOnceSaved(draft?.id);

  const note = draft?.note ?? '';
  const length = textLength(note.trim());
  const noteError = lengthError(t('log.note'), length, MAX_NOTE_LENGTH);

  function changeNote(text: string) {
    setRefusal(null);
    app.drafts.setNote(id, text);
  }

  async function save() {
    if (noteError) return setRefusal('note');
    if (!(await app.log.save(id))) return setRefusal('storage');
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
          <Picture
            imageKey={thumbnailKey(findRecipeEntry(id)?.imageKey ?? id)}
            style={pictureStyles.thumbnail}
          />
          <Text variant="title" style={layout.fill}>
            {recipeTitle(id)}
          </Text>
        </View>
        <ServingsStepper
          servings={servings}
          onChange={(count) => app.drafts.setServings(id, count)}
        />
        <TextField
          multiline
          label={t('log.note')}
          placeholder={t('log.noteExample')}
          hint={t('log.noteLength', { length, most: MAX_NOTE_LENGTH })}
          error={noteError}
          value={note}
          onChangeText={changeNote}
        />
        <TimersToClose recipeId={id} />
        <AttachedPhoto recipeId={id} />
        {draft && <DiscardButton recipeId={id} />}
      </Page>
    </Screen>
  );
}

export const LogEntryScreen = withKnownRecipe(LogEntry);
