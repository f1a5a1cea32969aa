import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ALERT_OFFSETS_SEC, ALERT_SOUND_SEC } from '@/domain/timers/alertRepeats';
import { version } from '../../package.json';
import { runNode } from './runNode';

const ALERT_WAV = readFileSync('assets/sounds/timer_alert.wav');
const BUILD_NUMBER = version.replace(/\.(\d+)/g, (_, part) => part.padStart(3, '0'));
const ANDROID_APP = 'android/app/src/main';
const IOS_APP = 'ios/EggRecipeCooking';

const copy = mkdtempSync(join(tmpdir(), 'egg-prebuild-'));
const generated = (path: string) => readFileSync(join(copy, path), 'utf8');
const isAlertWav = (path: string) => readFileSync(join(copy, path)).equals(ALERT_WAV);

/** The packages that a platform links, Expo's and React Native's alike. */
function linked(platform: 'apple' | 'android', root = '.'): string[] {
  const ask = (command: string, name: string) =>
    JSON.parse(runNode('node_modules/expo/bin/autolinking', [command, '-p', name, '--json'], root));
  const expoModules: { packageName: string }[] = ask('resolve', platform).modules;
  const others = ask('react-native-config', platform === 'apple' ? 'ios' : platform).dependencies;
  return [...expoModules.map(({ packageName }) => packageName), ...Object.keys(others)];
}

function permissionsIn(manifest: string, { removed = false } = {}): string[] {
  return [...manifest.matchAll(/<uses-permission[^>]*?android:name="[^"]*\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => String(name));
}

beforeAll(() => {
  for (const path of [
    'app.config.ts',
    'package.json',
    'assets/app',
    'assets/sounds',
    'modules',
    'plugins',
  ]) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  runNode('scripts/expo.mjs', ['prebuild', '--no-install'], copy);
});

afterAll(() => rmSync(copy, { recursive: true }));

test('the alert is linear PCM that ends before iOS gives up on it, and before its repeat', () => {
  const [format, bytesASecond] = [ALERT_WAV.readUInt16LE(20), ALERT_WAV.readUInt32LE(28)];
  const seconds = (ALERT_WAV.length - 44) / bytesASecond;
  expect([format, seconds]).toEqual([1, ALERT_SOUND_SEC]);
  expect(seconds).toBeLessThan(Math.min(30, Number(ALERT_OFFSETS_SEC[1])));
});

describe('Android', () => {
  const manifest = () => generated(`${ANDROID_APP}/AndroidManifest.xml`);

  test("asks for these permissions and no others, the linked packages' included", () => {
    const ofPackages = linked('android')
      .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readFileSync(path, 'utf8'));
    const asked = new Set([manifest(), ...ofPackages].flatMap((xml) => permissionsIn(xml)));
    permissionsIn(manifest(), { removed: true }).forEach((name) => asked.delete(name));

    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has no cloud backup, audio service or barcode scanner, and 64 MB of storage', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).not.toContain('foregroundServiceType');
    expect(generated('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining([
        'expo.camera.barcode-scanner-enabled=false',
        'AsyncStorage_db_size_in_MB=64',
      ]),
    );
  });

  test('needs no camera, takes its number from the version, and its release key from the environment', () => {
    expect(manifest().match(/<uses-feature[^>]*>/g)).toEqual([
      '<uses-feature android:name="android.hardware.camera" android:required="false"/>',
      '<uses-feature android:name="android.hardware.camera.autofocus" android:required="false"/>',
    ]);
    const gradle = generated('android/app/build.gradle');
    expect(gradle).toContain(`versionCode ${BUILD_NUMBER}\n`);
    expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.debug',
      'signingConfigs.release',
    ]);
    expect(gradle).toMatch(/signingConfigs \{[^}]*release \{[^}]*getenv\('ANDROID_KEYSTORE'\)/);
  });

  test('holds the sound, the icon and the short name', () => {
    expect(isAlertWav(`${ANDROID_APP}/res/raw/timer_alert.wav`)).toBe(true);
    expect(manifest()).toContain('@drawable/notification_icon');
    expect(generated(`${ANDROID_APP}/res/values/strings.xml`)).toContain('>Egg Recipes<');
  });

  test('keeps a phone upright, lets a tablet turn, and has a dark splash', () => {
    expect(manifest()).toContain('android:screenOrientation="portrait"');
    expect(generated(`${ANDROID_APP}/java/app/eggrecipecooking/MainActivity.kt`)).toMatch(
      /super\.onCreate\(null\)[^}]*smallestScreenWidthDp >= 600[^}]*FULL_USER/,
    );
    expect(generated(`${ANDROID_APP}/res/values-night/colors.xml`)).toContain('#1C130E');
  });

  test('links notify-kit and not the widgets', () => {
    const names = linked('android');
    expect(names).toEqual(
      expect.arrayContaining(['expo-notifications', 'react-native-notify-kit']),
    );
    expect(names).not.toContain('expo-widgets');
    expect(names).not.toContain('@expo/ui');
    expect(names).not.toContain('timer-alarms');
  });
});

describe('iOS', () => {
  const infoPlist = () => generated(`${IOS_APP}/Info.plist`);
  const isOn = (key: string) => new RegExp(`<key>${key}</key>\\s*<true/>`);

  test('explains each permission that it links, and does no work in the background', () => {
    expect(
      infoPlist()
        .match(/NS\w+UsageDescription/g)
        ?.sort(),
    ).toEqual([
      'NSAlarmKitUsageDescription',
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist()).not.toContain('UIBackgroundModes');
  });

  test('takes its build number from the version, as its extension must too', () => {
    for (const folder of [IOS_APP, 'ios/ExpoWidgetsTarget']) {
      expect(generated(`${folder}/Info.plist`)).toMatch(
        new RegExp(`CFBundleVersion</key>\\s*<string>${BUILD_NUMBER}<`),
      );
    }
  });

  test('launches through a scene, as the iOS 27 SDK demands', () => {
    expect(infoPlist()).toContain('<key>UIApplicationSceneManifest</key>');
    expect(infoPlist()).toContain('<key>UISceneDelegateClassName</key>');
  });

  test('keeps an iPhone upright, lets an iPad turn, and follows light and dark', () => {
    const arrayAt = (key: string) => infoPlist().split(`<key>${key}</key>`)[1].split('</array>')[0];
    expect(arrayAt('UISupportedInterfaceOrientations')).not.toContain('Landscape');
    expect(arrayAt('UISupportedInterfaceOrientations~ipad')).toContain('Landscape');
    expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });

  test('may send time-sensitive alerts, with its sound, under its short name', () => {
    expect(generated(`${IOS_APP}/EggRecipeCooking.entitlements`)).toMatch(
      isOn('com.apple.developer.usernotifications.time-sensitive'),
    );
    expect(isAlertWav(`${IOS_APP}/timer_alert.wav`)).toBe(true);
    for (const sound of ['timer_alert.wav', 'timer_backstop.wav'])
      expect(generated(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(`${sound} in Resources`);
    expect(infoPlist()).toContain('<string>Egg Recipes</string>');
  });

  test('has a Live Activity target that shares a group with the app, and can link back', () => {
    const group = '<string>group.app.eggrecipecooking</string>';
    expect(infoPlist()).toMatch(isOn('NSSupportsLiveActivities'));
    expect(infoPlist()).toContain('<string>eggcooking</string>');
    expect(generated('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    expect(generated('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toContain(group);
    expect(generated(`${IOS_APP}/EggRecipeCooking.entitlements`)).toContain(group);
    expect(generated(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(
      'app.eggrecipecooking.timers',
    );
  });

  test('links the AlarmKit module, unless package.json leaves it out', () => {
    expect(linked('apple', copy)).toContain('timer-alarms');
    const manifest = JSON.parse(generated('package.json'));
    manifest.expo.autolinking.ios.exclude.push('timer-alarms');
    writeFileSync(join(copy, 'package.json'), JSON.stringify(manifest));
    expect(linked('apple', copy)).not.toContain('timer-alarms');
  });

  test('links the widgets and not notify-kit, which would take over its notifications', () => {
    const names = linked('apple');
    expect(names).toEqual(
      expect.arrayContaining(['expo-notifications', 'expo-widgets', 'react-native-screens']),
    );
    expect(names).not.toContain('react-native-notify-kit');
  });
});
