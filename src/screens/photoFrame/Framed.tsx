import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageProps, type ViewProps } from 'react-native';
import { overlayAssets } from '@/content/frames';
import type { Frame } from '@/domain/cookLog';
import { makeStyles } from '@/theme';

interface Props extends ViewProps {
  frame: Frame;
  onFrameLoad?: () => void;
  children?: ReactNode;
}

export function Framed({ frame, onFrameLoad, children, style, ...props }: Props) {
  const styles = useStyles();
  return (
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
}

export interface Shot {
  uri: string;
  /** Clockwise. A phone that is held flat over a plate cannot tell which way is up. */
  quarterTurns: number;
}

export const ShotImage = ({ shot, ...props }: ImageProps & { shot: Shot }) => (
  <Image
    {...props}
    source={{ uri: shot.uri }}
    fadeDuration={0}
    style={[framedStyles.layer, { transform: [{ rotate: `${shot.quarterTurns * 90}deg` }] }]}
  />
);

export const framedStyles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});

const useStyles = makeStyles((colors) => ({
  square: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.track },
}));
