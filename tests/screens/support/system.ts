import { jest } from '@jest/globals';

const SCHEME = 'eggcooking://';
const urlOf = (path) => SCHEME + path.slice(1);

/** Ties React Native's own modules to the phone for one launch, and returns the system's events. */
export function connectSystem(phone, launchPath) {
  // The preset's `useColorScheme` always answers "light".
  jest.dontMock('react-native/Libraries/Utilities/useColorScheme');
  jest.doMock('react-native/Libraries/Utilities/NativeAppearance', () => ({
    __esModule: true,
    default: {
      getColorScheme: () => phone.display.colorScheme,
      addListener() {},
      removeListeners() {},
    },
  }));
  jest.doMock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
  );

  const { AccessibilityInfo, AppState, DeviceEventEmitter, Dimensions, Linking, UIManager } =
    jest.requireActual('react-native');
  const listen = (type, listener) => DeviceEventEmitter.addListener(type, listener);

  AccessibilityInfo.announceForAccessibility = (text) => void phone.announced.push(text);
  AppState.addEventListener = listen;
  Linking.addEventListener = listen;
  Linking.getInitialURL = async () => (launchPath ? urlOf(launchPath) : null);
  Linking.openSettings = async () => void phone.settingsOpened++;
  // react-native-screens checks that its native view is linked.
  UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);

  const system = {
    appState: {
      isInFront: () => phone.inFront,
      onChange(listener) {
        const subscription = listen('change', listener);
        return () => subscription.remove();
      },
    },
    setInFront(inFront) {
      phone.inFront = inFront;
      AppState.currentState = inFront ? 'active' : 'background';
      DeviceEventEmitter.emit('change', AppState.currentState);
    },
    setDisplay(changes) {
      const { colorScheme, ...size } = Object.assign(phone.display, changes);
      Dimensions.set({ window: { ...size, scale: 3 }, screen: { ...size, scale: 3 } });
      DeviceEventEmitter.emit('appearanceChanged', { colorScheme });
    },
    openLink: (path) => DeviceEventEmitter.emit('url', { url: urlOf(path) }),
    pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
  };
  system.setInFront(true);
  system.setDisplay({});
  return system;
}
