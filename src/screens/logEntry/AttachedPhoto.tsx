import { View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import type { DraftPhoto } from '@/application/log/photoDraft';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Photo } from '@/components/common/Photo';
import { t } from '@/i18n';
import { navigation } from '@/navigation/actions';
import { layout } from '@/theme';

interface Props {
  recipeId: string;
  photo: DraftPhoto | null;
}

export function AttachedPhoto({ recipeId, photo }: Props) {
  const takePhoto = (
    <Button
      variant="outlined"
      icon="camera-outline"
      grow={photo ? 1 : undefined}
      title={t(photo ? 'photo.retake' : 'photo.take')}
      onPress={() => navigation.navigate('PhotoFrame', { id: recipeId })}
    />
  );
  if (!photo) return takePhoto;
  return (
    <View style={layout.stack}>
      <Notice
        urgent={photo.library === 'denied' || photo.library === 'failed'}
        message={t(`photo.library.${photo.library}`)}
      />
      <Photo uri={photo.uri} />
      <View style={layout.wrap}>
        {takePhoto}
        <Button
          variant="outlined"
          grow={1}
          title={t('photo.remove')}
          onPress={kitchen.photoDraft.clear}
        />
      </View>
    </View>
  );
}
