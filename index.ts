import { registerRootComponent } from 'expo';
// Loaded at once, because Stop or +1 min on an alarm can start the app with no screen.
import '@/application/app';
import App from './App';

registerRootComponent(App);
