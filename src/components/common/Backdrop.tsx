import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptsPress, notePointer } from './touchGuards';

/** Takes the taps that miss its siblings. Keys and screen readers have a button for the same. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const id = useId();
  return (
    <View
      aria-hidden
      onPointerDown={notePointer}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        if (acceptsPress(event, id)) onPress();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
