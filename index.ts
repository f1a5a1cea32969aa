import { registerRootComponent } from 'expo';
// Loaded at once, because a tap on an alert can start the app before anything is drawn.
import '@/services/alerts/timerAlerts';
import App from './App';

registerRootComponent(App);
