import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

export async function loadFonts() {
  const loading = loadAsync({
    Inter400: require('../../assets/fonts/inter-400.ttf'),
    Inter500: require('../../assets/fonts/inter-500.ttf'),
    Inter600: require('../../assets/fonts/inter-600.ttf'),
    Inter700: require('../../assets/fonts/inter-700.ttf'),
    Icons: require('../../assets/fonts/icons.ttf'),
  }).catch(() => {});
  // A browser redraws text when its font arrives. A phone does not.
  if (Platform.OS !== 'web') await loading;
}
