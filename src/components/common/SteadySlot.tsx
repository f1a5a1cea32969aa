import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOLD_MS } from './useSteadyKeys';

interface Props {
  /** While this differs from the last one, the slot does not shrink. */
  revision?: unknown;
  children: ReactNode;
}

/** A place in a list that keeps its height for a second when its content shrinks or leaves. */
export function SteadySlot({ revision, children }: Props) {
  const [height, setHeight] = useState(0);
  const [settled, setSettled] = useState(revision);
  const isHeld = !children || settled !== revision;

  useEffect(() => {
    if (settled === revision) return;
    const timeout = setTimeout(() => setSettled(revision), HOLD_MS);
    return () => clearTimeout(timeout);
  }, [revision, settled]);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.slot, isHeld && { minHeight: height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { pointerEvents: 'box-none' } });
