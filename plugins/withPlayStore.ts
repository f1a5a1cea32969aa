import {
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppBuildGradle,
} from 'expo/config-plugins';

/** The camera permission implies both, and Google Play would hide the app from a device without them. */
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

const withOptionalCamera: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    mod.modResults.manifest['uses-feature'] = CAMERA_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return mod;
  });

/** Gradle reads the environment itself, so that no secret is written into the project. */
const RELEASE_KEY = `        release {
            storeFile = System.getenv('ANDROID_KEYSTORE') ? file(System.getenv('ANDROID_KEYSTORE')) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }`;

const withReleaseKey: ConfigPlugin = (base) =>
  withAppBuildGradle(base, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents.replace(
        /(buildTypes \{[^]*?release \{[^]*?signingConfigs)\.debug/,
        '$1.release',
      ),
      newSrc: RELEASE_KEY,
      tag: 'release-key',
      anchor: /signingConfigs \{/,
      offset: 1,
      comment: '        //',
    }).contents;
    return mod;
  });

const withPlayStore: ConfigPlugin = (base) => withReleaseKey(withOptionalCamera(base));

export default withPlayStore;
