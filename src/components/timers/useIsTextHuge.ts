import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/theme';

/** The width that a row of buttons needs at the usual text size. */
const ROW_WIDTH = 245;

/** True where a dock's buttons would stack and crowd out the page. */
export const useIsTextHuge = () => useWindowDimensions().width / useFontScale() < ROW_WIDTH;
