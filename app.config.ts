import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withGradleProperties,
  withInfoPlist,
  withMainActivity,
  withStringsXml,
} from 'expo/config-plugins';
import { description, version } from './package.json';

const APP_ID = 'app.eggrecipecooking';
const HOME_SCREEN_NAME = 'Egg Recipes';
const PRIMARY = '#6B3F22';
const GROUND = '#E2D6C7';
const DARK_GROUND = '#1C130E';

/** 1.2.3 is 1002003. Each store refuses an upload whose number has not risen. */
const buildNumber = version.split('.').reduce((sum, part) => sum * 1000 + Number(part), 0);

const android = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Egg Recipe Cooking',
  slug: 'egg-recipe-cooking',
  description,
  version,
  scheme: 'eggcooking',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/app/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    // An iPad then turns freely, whatever `orientation` says.
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAlarmKitUsageDescription: 'Timers ring like an alarm, on silent and in a Focus too.',
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/app/adaptive-icon.png', backgroundColor: PRIMARY },
    // The first is granted at install from Android 13; the second covers Android 12.
    permissions: android('USE_EXACT_ALARM', 'SCHEDULE_EXACT_ALARM'),
    // What the template and the libraries ask for, and the app never uses.
    blockedPermissions: [
      ...android(
        'ACCESS_NOTIFICATION_POLICY',
        'ACCESS_WIFI_STATE',
        'FOREGROUND_SERVICE',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ),
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/app/favicon.png',
  },
  plugins: [
    './plugins/withPlayStore',
    // Built with the iOS 27 SDK, an app without scenes dies at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash.png',
        imageWidth: 200,
        backgroundColor: GROUND,
        dark: { image: './assets/app/splash.png', backgroundColor: DARK_GROUND },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/app/notification-icon.png',
        color: PRIMARY,
        sounds: ['./assets/sounds/timer_alert.wav', './assets/sounds/timer_backstop.wav'],
      },
    ],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.timers`, groupIdentifier: `group.${APP_ID}` }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera takes a photo of the dish you made.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'The framed photo of your dish is saved to your library.',
        // Never asked for, but the App Store demands it of any app that links this library.
        photosPermission: 'The app only adds photos of your dishes, and never reads your library.',
        granularPermissions: [],
      },
    ],
  ],
};

/** The full name is cut off under an icon. */
const withHomeScreenName: ConfigPlugin = (base) => {
  const namedOnIos = withInfoPlist(base, (mod) => {
    mod.modResults.CFBundleDisplayName = HOME_SCREEN_NAME;
    return mod;
  });
  return withStringsXml(namedOnIos, (mod) => {
    const name = { $: { name: 'app_name' }, _: HOME_SCREEN_NAME };
    mod.modResults = AndroidConfig.Strings.setStringItem([name], mod.modResults);
    return mod;
  });
};

/** Android's default of 6 MB would in time be filled by the cooking log. */
const withRoomyStorage: ConfigPlugin = (base) =>
  withGradleProperties(base, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return mod;
  });

/** Android's manifest has one orientation for every device, so a tablet lifts it at launch. */
const withTabletRotation: ConfigPlugin = (base) =>
  withMainActivity(base, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: [
        '    if (resources.configuration.smallestScreenWidthDp >= 600) {',
        '      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER',
        '    }',
      ].join('\n'),
      tag: 'tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withTabletRotation(withRoomyStorage(withHomeScreenName(config)));
