import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, radius } from '@/theme';
import { Notice } from './Notice';
import { usePhotoUri } from './usePhotoUri';

/** A cook's photo, cropped square, by its name in the photo store. */
export function Photo({ name, isFramed }: { name: string; isFramed: boolean }) {
  const styles = useStyles();
  const uri = usePhotoUri(name);
  const [brokenName, setBrokenName] = useState<string>();

  if (uri === null || brokenName === name) {
    return <Notice icon="camera-outline" message={t('photo.missing')} />;
  }
  return (
    <View style={styles.square}>
      {uri && (
        <Image
          source={{ uri }}
          aria-label={t(isFramed ? 'photo.framed' : 'photo.unframed')}
          accessible
          onError={() => setBrokenName(name)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  square: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
}));
