import { Image, StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { colors, radius } from '@/theme';

/** A cook's framed photo, which is always square. */
export const Photo = ({ uri }: { uri: string | undefined }) => (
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

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.hairline,
  },
});
