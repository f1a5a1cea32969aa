import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { t } from '@/i18n';
import { makeStyles, radius } from '@/theme';
import { Notice } from './Notice';

/** A cook's framed photo, which is always square, by its name in the photo store. */
export function Photo({ name }: { name: string }) {
  const styles = useStyles();
  /** Null for a file that has gone or is no picture. */
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    const opening = kitchen.log.openPhoto(name).catch(() => null);
    void opening.then((photo) => setUri(photo?.uri ?? null));
    return () => void opening.then((photo) => photo?.release());
  }, [name]);

  if (uri === null) return <Notice icon="camera-outline" message={t('photo.missing')} />;
  return (
    <View style={styles.square}>
      {uri && (
        <Image
          source={{ uri }}
          aria-label={t('photo.description')}
          accessible
          onError={() => setUri(null)}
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
