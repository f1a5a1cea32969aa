import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { app } from '@/application/app';
import { IconButton } from '@/components/common/IconButton';
import { Photo } from '@/components/common/Photo';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { findRecipeEntry, recipeTitle } from '@/content/recipeIndex';
import { compactNote, type CookLog } from '@/domain/cookLog';
import { thumbnailKey } from '@/domain/pictures/catalogue';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { openRecipe } from '@/navigation/actions';
import { layout, size, spacing, useSurfaces } from '@/theme';

export function LogCard({ entry }: { entry: CookLog }) {
  const surfaces = useSurfaces();
  const [isAsking, setAsking] = useState(false);
  const title = recipeTitle(entry.recipeId);
  const date = dayText(entry.createdAt);
  const recipe = findRecipeEntry(entry.recipeId);
  const open = () => (recipe ? openRecipe(recipe.id) : app.toasts.show(t('log.recipeGone')));

  return (
    <View testID="log-entry">
      <Touchable onPress={open} style={[surfaces.card, layout.padded]}>
        <View style={[layout.row, styles.besideDelete]}>
          <Picture
            imageKey={thumbnailKey(recipe?.imageKey ?? entry.recipeId)}
            style={pictureStyles.small}
          />
          <View style={layout.fill}>
            <Text variant="label">{title}</Text>
            <Text variant="caption">{`${date} · ${t('recipe.servings', { count: entry.servings })}`}</Text>
          </View>
        </View>
        {entry.note !== '' && <Text>{compactNote(entry.note)}</Text>}
        {entry.photoPath && <Photo name={entry.photoPath} isFramed={!!entry.frameId} />}
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={t('log.delete', { title })}
        onPress={() => setAsking(true)}
        style={styles.delete}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('log.deleteTitle')}
          message={t('log.deleteMessage', { title, date })}
          confirmTitle={t('log.deleteConfirm')}
          onConfirm={() => app.log.remove(entry)}
          onDismiss={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It lies over the card, as one button cannot hold another.
  delete: { position: 'absolute', top: spacing.md, right: spacing.sm },
  besideDelete: { paddingRight: size.target - spacing.sm },
});
