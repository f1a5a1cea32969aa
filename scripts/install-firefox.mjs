import { installFirefox } from './firefox.mjs';

installFirefox();
