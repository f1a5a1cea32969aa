import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';
import { create } from 'zustand';

const HOLD_MS = 1000;

/** The screen that was tapped less than a second ago. */
const useTapped = create<{ screen?: string }>(() => ({}));
let release: ReturnType<typeof setTimeout> | undefined;

const useScreenKey = () => use(NavigationRouteContext)?.key ?? '';

/** Returns a function that makes this screen's lists hold still for a second from now. */
export function useStartHold() {
  const screen = useScreenKey();
  return () => {
    clearTimeout(release);
    release = setTimeout(() => useTapped.setState({ screen: undefined }), HOLD_MS);
    useTapped.setState({ screen });
  };
}

export function useIsHeld() {
  const screen = useScreenKey();
  return useTapped((tapped) => tapped.screen === screen);
}
