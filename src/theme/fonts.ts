import { loadAsync } from 'expo-font';

const FONT_FILES = {
  Inter400: require('../../assets/fonts/inter-400.ttf'),
  Inter500: require('../../assets/fonts/inter-500.ttf'),
  Inter600: require('../../assets/fonts/inter-600.ttf'),
  Inter700: require('../../assets/fonts/inter-700.ttf'),
  Icons: require('../../assets/fonts/icons.ttf'),
};

export const loadFonts = () => loadAsync(FONT_FILES);
