import { useBarText } from '../layout/largeText';
import { Text, type Props } from './Text';

export function BarText({ style, ...props }: Props) {
  return <Text {...props} variant="barLabel" style={[useBarText().style, style]} />;
}
