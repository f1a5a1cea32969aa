import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { noteMoved } from './touchGuards';

/**
 * Ignores touches for a moment after `movesWith` changes, so that a tap cannot hit content that has
 * just moved there.
 */
export function MoveGuard({ movesWith, ...props }: ViewProps & { movesWith: unknown }) {
  const screen = use(NavigationContext);
  const view = useRef<View>(null);
  const last = useRef<{ movesWith: unknown; area?: DOMRect }>(undefined);
  useLayoutEffect(() => {
    const [before, area] = [last.current, view.current?.getBoundingClientRect()];
    last.current = { movesWith, area };
    // On a phone this also runs when a frozen screen comes back, though nothing has moved.
    if (!area || !before || before.movesWith === movesWith || screen?.isFocused() === false) return;
    noteMoved(before.area && before.area.height > area.height ? before.area : area);
  }, [movesWith, screen]);
  return <View {...props} ref={view} collapsable={false} />;
}
