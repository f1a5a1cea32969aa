import { View, type ViewProps } from 'react-native';
import type { Place } from './place';

/** A part of the page whose position the place can look up by name. */
export const Block = ({ place, name, ...props }: ViewProps & { place: Place; name: string }) => (
  <View {...props} collapsable={false} ref={(view) => place.mark(name, view)} />
);
