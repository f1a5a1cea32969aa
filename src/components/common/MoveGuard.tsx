import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { noteMoved, type Area } from './touchGuards';

/** A view that the app moves or refills when `movesWith` changes. Touches on it then wait a moment. */
export function MoveGuard({ movesWith, ...props }: ViewProps & { movesWith: unknown }) {
  const view = useRef<View>(null);
  const before = useRef<Area>(undefined);
  useLayoutEffect(() => {
    const area = view.current?.getBoundingClientRect();
    if (area && before.current) [before.current, area].forEach(noteMoved);
    before.current = area;
  }, [movesWith]);
  return <View {...props} ref={view} collapsable={false} />;
}
