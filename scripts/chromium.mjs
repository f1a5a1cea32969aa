import { installProgram, onPath } from './system-programs.mjs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Undefined leaves the choice to Playwright, which then uses its own download. */
const findChromium = () => process.env.CHROMIUM_PATH || onPath(NAMES);

export function installChromium() {
  if (!findChromium()) installProgram('chromium', 'npx playwright install chromium');
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--use-fake-device-for-media-stream'],
});
