import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSaved } from '@/application/app';
import type { Recipe } from '@/domain/recipe';
import type { ScreenProps } from '@/navigation/routes';
import { createScrollTracker } from './scrollTracker';

/**
 * Brings a step to the top: the one that a link names, or the current one when the page opens, when
 * it changes and when the screen turns. Coming back to the page moves nothing.
 */
export function useStepScroll({ id, steps }: Recipe, { route, navigation }: ScreenProps<'Recipe'>) {
  const [scroll] = useState(createScrollTracker);
  const current = useSaved(({ dishes }) => dishes[id]?.place?.step);
  const linked = steps.find(({ order }) => order === route.params.step)?.order;
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [opensOnStep] = useState(!!linked);
  const shown = useRef<{ current: typeof current; width: number }>(null);

  useLayoutEffect(() => {
    if (!isFocused) return;
    const before = shown.current;
    shown.current = { current, width };
    const hasWidthChanged = before?.width !== width;
    if (linked) scroll.showStep(linked);
    else if (current && (hasWidthChanged || before?.current !== current)) scroll.showStep(current);
    else if (hasWidthChanged) scroll.showLastRead();
  }, [scroll, current, linked, width, isFocused]);

  // The address then names no step, so a reload lands on the current one.
  useEffect(() => {
    if (linked) navigation.setParams({ step: undefined });
  }, [linked, navigation]);

  return { scroll, isOnStep: opensOnStep || !!linked || !!current };
}
