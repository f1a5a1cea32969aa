import { useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Frame } from '@/domain/cookLog';
import { Framed, ShotImage, type Shot } from './Framed';

const SIDE_PIXELS = 1080;
const LAYERS = ['photo', 'frame'];

async function capture(view: View | null) {
  const result = Platform.OS === 'web' ? 'data-uri' : 'tmpfile';
  const uri = await captureRef({ current: view }, { format: 'jpg', quality: 0.9, result });
  // iOS answers with a bare path.
  return uri.startsWith('/') ? `file://${uri}` : uri;
}

interface Props {
  shot: Shot;
  frame: Frame;
  /** Gets null if the picture could not be made. */
  onDone: (uri: string | null) => void;
}

/** Draws the photo in its frame at full size, out of sight, and captures it once. */
export function Compositor({ shot, frame, onDone }: Props) {
  const canvas = useRef<View>(null);
  const loaded = useRef(new Set<string>());
  const side = Math.ceil(SIDE_PIXELS / PixelRatio.get());

  function onLayerLoad(layer: string) {
    if (loaded.current.has(layer)) return;
    if (loaded.current.add(layer).size < LAYERS.length) return;
    // A loaded image is drawn in the frame after.
    requestAnimationFrame(() => capture(canvas.current).then(onDone, () => onDone(null)));
  }

  return (
    <View style={styles.hidden}>
      <View ref={canvas} collapsable={false} style={{ width: side, height: side }}>
        <Framed frame={frame} onFrameLoad={() => onLayerLoad('frame')}>
          <ShotImage shot={shot} onLoad={() => onLayerLoad('photo')} onError={() => onDone(null)} />
        </Framed>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
