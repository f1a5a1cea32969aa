import { Image, StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, radius } from '@/theme';

/** A cook's framed photo, which is always square. */
export function Photo({ uri }: { uri: string | undefined }) {
  const styles = useStyles();
  return (
    <View style={styles.square}>
      {uri && (
        <Image
          source={{ uri }}
          aria-label={t('photo.description')}
          accessible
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
