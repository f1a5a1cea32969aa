import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { overlayAssets } from '@/content/frames';
import type { Frame } from '@/domain/cookLog';
import { colors } from '@/theme';

interface Props extends ViewProps {
  frame: Frame;
  onFrameLoad?: () => void;
  children?: ReactNode;
}

export const Framed = ({ frame, onFrameLoad, children, style, ...props }: Props) => (
  <View aria-hidden {...props} style={[styles.square, style]}>
    {children}
    <Image
      source={overlayAssets[frame.overlayAsset]}
      fadeDuration={0}
      onLoad={onFrameLoad}
      style={framedStyles.layer}
    />
  </View>
);

export const framedStyles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});

const styles = StyleSheet.create({
  square: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.hairline },
});
