import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptsPress, notePointer } from './touchGuards';

/** Catches the taps that miss its siblings. Keyboards and screen readers use a separate button. */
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
