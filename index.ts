import { registerRootComponent } from 'expo';
import { InteractionManager, Platform } from 'react-native';
// Loaded at once, because Stop or +1 min on an alarm can start the app with no screen.
import '@/application/app';
import App from './App';

// Without a deadline a browser's FlatList draws more rows in an idle callback, which may never come.
if (Platform.OS === 'web') InteractionManager.setDeadline(1);

registerRootComponent(App);
