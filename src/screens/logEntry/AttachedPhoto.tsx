import { View } from 'react-native';
import { useStore } from 'zustand';
import { app, useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Photo } from '@/components/common/Photo';
import { t } from '@/i18n';
import { navigation } from '@/navigation/actions';
import { layout } from '@/theme';

export function AttachedPhoto({ recipeId }: { recipeId: string }) {
  const photo = useSaved(({ drafts }) => drafts[recipeId]?.photo);
  const library = useStore(app.drafts.libraryOutcomes, (all) => photo && all[photo.name]);
  const takePhoto = (
    <Button
      variant="outlined"
      icon="camera-outline"
      grow={photo ? 1 : undefined}
      title={t(!photo ? 'photo.take' : photo.frameId ? 'photo.retake' : 'photo.addFrame')}
      onPress={() => navigation.navigate('PhotoFrame', { id: recipeId })}
    />
  );
  if (!photo) return takePhoto;
  return (
    <View style={layout.stack}>
      {library && (
        <Notice
          urgent={library === 'denied' || library === 'failed'}
          message={t(`photo.library.${library}`)}
        />
      )}
      <View style={layout.wrap}>
        {takePhoto}
        <Button
          variant="outlined"
          grow={1}
          title={t('photo.remove')}
          onPress={() => app.drafts.removePhoto(recipeId)}
        />
      </View>
      <Photo name={photo.name} isFramed={!!photo.frameId} />
    </View>
  );
}
