import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { installProgram, onPath } from './system-programs.mjs';

const DOWNLOADS = resolve('.cache/firefox');
/** Holds the path of a downloaded Firefox. */
const DOWNLOADED = join(DOWNLOADS, 'path.txt');

/** No updates, telemetry or other traffic of Firefox's own. Without DNS it can reach only the test's host. */
const QUIET = {
  'app.normandy.enabled': false,
  'app.update.auto': false,
  'app.update.disabledForTesting': true,
  'browser.region.network.url': '',
  'browser.region.update.enabled': false,
  'browser.safebrowsing.update.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.usage.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'extensions.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  'toolkit.telemetry.enabled': false,
  'toolkit.telemetry.unified': false,
};

const findFirefox = () =>
  process.env.FIREFOX_PATH ||
  onPath(['firefox-esr', 'firefox']) ||
  (existsSync(DOWNLOADED) ? readFileSync(DOWNLOADED, 'utf8').trim() : undefined);

export function installFirefox() {
  if (findFirefox()) return;
  mkdirSync(DOWNLOADS, { recursive: true });
  const download = `npx @puppeteer/browsers install firefox@stable --path "${DOWNLOADS}"`;
  installProgram('firefox-esr', `${download} --format "{{path}}" > "${DOWNLOADED}"`);
}

export const launchOptions = () => ({
  browser: 'firefox',
  executablePath: findFirefox(),
  extraPrefsFirefox: QUIET,
  // A release build ignores the settings server above without the second of these.
  env: { ...process.env, MOZ_CRASHREPORTER_DISABLE: '1', MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
});
