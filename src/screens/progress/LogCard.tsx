import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { IconButton } from '@/components/common/IconButton';
import { Photo } from '@/components/common/Photo';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { findRecipeEntry, recipeTitle } from '@/content/recipeIndex';
import type { CookLog } from '@/domain/cookLog';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { openRecipe } from '@/navigation/actions';
import { layout, size, spacing, useSurfaces } from '@/theme';

export function LogCard({ entry }: { entry: CookLog }) {
  const surfaces = useSurfaces();
  const [isAsking, setAsking] = useState(false);
  const title = recipeTitle(entry.recipeId);
  const imageKey = findRecipeEntry(entry.recipeId)?.imageKey ?? entry.recipeId;

  async function remove() {
    if (!(await kitchen.log.remove(entry))) kitchen.toasts.show(t('log.deleteFailed'), 'error');
  }

  return (
    <View testID="log-entry">
      <Touchable onPress={() => openRecipe(entry.recipeId)} style={[surfaces.card, layout.padded]}>
        <View style={[layout.row, styles.besideDelete]}>
          <Picture imageKey={`${imageKey}-thumb`} style={pictureStyles.small} />
          <View style={layout.fill}>
            <Text variant="label">{title}</Text>
            <Text variant="caption">{`${dayText(entry.createdAt)} · ${t('recipe.servings', { count: entry.servings })}`}</Text>
          </View>
        </View>
        {entry.note !== '' && <Text>{entry.note}</Text>}
        {entry.photoPath && <Photo name={entry.photoPath} />}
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
          message={t('log.deleteMessage')}
          confirmTitle={t('log.deleteConfirm')}
          onConfirm={remove}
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
