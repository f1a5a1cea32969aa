import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { newViewGate, ScreenGate } from '@/application/kitchen';

function Gated({ children }: { children: ReactNode }) {
  const [gate] = useState(newViewGate);
  const inView = useIsFocused();
  useLayoutEffect(() => gate.setOpen(inView), [gate, inView]);
  return <ScreenGate value={gate}>{children}</ScreenGate>;
}

/** A navigator's `screenLayout`. */
export const gateScreen = ({ children }: { children: ReactNode }) => <Gated>{children}</Gated>;
