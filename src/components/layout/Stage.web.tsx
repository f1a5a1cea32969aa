import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme';

/** A browser only stacks the tabs, so those underneath are hidden from the keyboard here. */
export function Stage({ children }: { children: ReactNode }) {
  const stage = useRef<View>(null);
  const inView = useIsFocused();
  // Hiding waits until the screen on top has painted.
  const isHidden = !useDeferredValue(inView, true) && !inView;

  useLayoutEffect(() => {
    const element = stage.current as unknown as HTMLElement;
    // Hidden this way a tab keeps its layout, so one that has none yet is given it first.
    if (isHidden) element.getBoundingClientRect();
    Object.assign(element.style, {
      contentVisibility: isHidden ? 'hidden' : '',
      contain: 'strict',
      // The navigator's own value would be inherited, restyling every element at each switch.
      pointerEvents: 'auto',
    });
  }, [isHidden]);

  return (
    <View ref={stage} role="main" style={layout.fill}>
      {children}
    </View>
  );
}
