import { createContext, use, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, size, spacing } from '@/theme';

/** What lies over the foot of the screen's content. */
export const CoveredBy = createContext<'tabBar' | 'dock' | 'nothing'>('nothing');

export function useCoveredHeight() {
  const { bottom } = useSafeAreaInsets();
  return { tabBar: size.tabBar + bottom, dock: radius.bar, nothing: bottom }[use(CoveredBy)];
}

/** For anything that scrolls as a screen's content. */
export const usePageProps = () =>
  ({
    contentContainerStyle: [
      layout.column,
      layout.page,
      { paddingBottom: useCoveredHeight() + spacing.lg },
    ],
    keyboardShouldPersistTaps: 'handled',
  }) satisfies ScrollViewProps;

export const Page = (props: ScrollViewProps & { ref?: Ref<ScrollView> }) => (
  <ScrollView {...usePageProps()} {...props} />
);
