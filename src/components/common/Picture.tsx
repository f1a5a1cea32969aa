import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { prioritisePicture, usePicture } from '@/application/pictures';
import { layout, makeStyles, radius, size } from '@/theme';
import { CoverImage } from './CoverImage';
import { Icon } from './Icon';

interface Props {
  imageKey: string;
  /** Gives the size, so that nothing moves when the picture arrives. */
  style: StyleProp<ViewStyle>;
  /** False while it is scrolled out of sight, so that its download can wait. */
  inView?: boolean;
}

/** Pictures repeat what the text beside them says, so a screen reader skips them. */
export function Picture({ imageKey, style, inView = true }: Props) {
  const styles = useStyles();
  const { source, reportBroken } = usePicture(imageKey);
  useFocusEffect(
    useCallback(() => (inView ? prioritisePicture(imageKey) : undefined), [imageKey, inView]),
  );
  return (
    <View aria-hidden testID={`picture-${imageKey}`} style={[styles.frame, style]}>
      {source ? (
        <CoverImage source={source} onError={reportBroken} />
      ) : (
        <View
          testID="picture-placeholder"
          style={[layout.fill, layout.centred, styles.placeholder]}
        >
          <Icon name="egg-outline" color="textSecondary" size={size.largeIcon} />
        </View>
      )}
    </View>
  );
}

export const pictureStyles = StyleSheet.create({
  thumbnail: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.small },
  small: { width: size.smallThumbnail, height: size.smallThumbnail, borderRadius: radius.small },
  wide: { width: '100%', aspectRatio: 16 / 9 },
});

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden' },
  placeholder: { backgroundColor: colors.track },
}));
