import { View, type ViewProps } from 'react-native';
import type { ScrollTracker } from './scrollTracker';

/** A part of the page whose position the tracker can look up by name. */
export const TrackedView = ({
  scroll,
  name,
  ...props
}: ViewProps & { scroll: ScrollTracker; name: string }) => (
  <View {...props} collapsable={false} ref={(view) => scroll.register(name, view)} />
);
