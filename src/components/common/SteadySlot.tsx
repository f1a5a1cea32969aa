import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsHeld } from './useHold';

/** A place in a list that keeps its height after a tap, though its content shrinks or leaves. */
export function SteadySlot({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.slot, useIsHeld() && { minHeight: height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { pointerEvents: 'box-none' } });
