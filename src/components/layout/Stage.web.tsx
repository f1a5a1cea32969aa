import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme';

/** A browser only stacks the tabs, so those underneath are hidden from the keyboard here. */
export function Stage({ children }: { children: ReactNode }) {
  const stage = useRef<View>(null);
  const inView = useIsFocused();

  useLayoutEffect(() => {
    const { style } = stage.current as unknown as HTMLElement;
    // The navigator's own pointer-events would be inherited, restyling every element at each switch.
    Object.assign(style, { contain: 'strict', pointerEvents: 'auto' });
    if (inView) return;
    // This way of hiding keeps the layout, and waiting a frame lets a new tab get one first.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => (style.contentVisibility = 'hidden'));
    });
    return () => {
      cancelAnimationFrame(frame);
      style.contentVisibility = '';
    };
  }, [inView]);

  return (
    <View ref={stage} role="main" style={layout.fill}>
      {children}
    </View>
  );
}
