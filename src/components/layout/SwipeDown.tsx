import type { ReactElement } from 'react';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

export interface Props {
  onSwipe: () => void;
  children: ReactElement;
}

/** A modal is a window of its own on Android, so it needs its own gesture root. */
export const SwipeDown = ({ onSwipe, children }: Props) => (
  <GestureHandlerRootView style={{}}>
    <GestureDetector
      gesture={Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onSwipe)}
    >
      {children}
    </GestureDetector>
  </GestureHandlerRootView>
);
