import { Image, StyleSheet, type ImageSourcePropType } from 'react-native';

export interface Props {
  source: ImageSourcePropType;
  onError: () => void;
}

/** Fills its parent. */
export const CoverImage = (props: Props) => (
  <Image {...props} fadeDuration={0} style={styles.image} />
);

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
