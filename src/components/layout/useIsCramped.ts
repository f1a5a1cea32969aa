import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/theme';

const ROOMY = { width: 360, height: 560 };

/** True on a small screen or with large text, where fixed bars would crowd out the page. */
export function useIsCramped() {
  const { width, height } = useWindowDimensions();
  const scale = useFontScale();
  return width / scale < ROOMY.width || height / scale < ROOMY.height;
}
