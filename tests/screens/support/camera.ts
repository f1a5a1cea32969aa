import { jest } from '@jest/globals';

/** Stands in for expo-camera, on Expo's own permission hook, and for react-native-view-shot. */
export function mockCamera({ camera, captures }) {
  const { createPermissionHook } = jest.requireActual('expo');
  const { Component } = jest.requireActual('react');
  const { Image, Platform } = jest.requireActual('react-native');

  const getMethod = async () => ({
    status: camera.permission,
    granted: camera.permission === 'granted',
    canAskAgain: camera.permission !== 'denied',
    expires: 'never',
  });
  function requestMethod() {
    if (camera.permission === 'undetermined') camera.permission = camera.answer;
    return getMethod();
  }

  class CameraView extends Component {
    componentDidMount() {
      camera.previews++;
      if (!camera.isBusy) this.props.onCameraReady();
      // Android waits for the camera, and says nothing.
      else if (Platform.OS === 'ios')
        this.props.onMountError({ message: 'Camera could not be started' });
    }
    componentWillUnmount = () => void camera.previews--;
    takePictureAsync = async () => ({
      uri: `file:///cache/shot-${++camera.shots}.jpg`,
      width: 3024,
      height: 4032,
    });
    render() {
      if (camera.fault) throw camera.fault;
      return null;
    }
  }

  async function captureRef(target) {
    const { screen } = jest.requireActual('@testing-library/react-native');
    const view = screen.UNSAFE_root.find(({ instance }) => instance === (target.current ?? target));
    const path = `/cache/capture-${captures.size + 1}.jpg`;
    const sources = view.findAllByType(Image).map(({ props }) => props.source);
    captures.set(
      `file://${path}`,
      sources.map(({ uri, testUri }) => uri ?? testUri),
    );
    return Platform.OS === 'ios' ? path : `file://${path}`;
  }

  jest.doMock('expo-camera', () => ({
    CameraView,
    useCameraPermissions: createPermissionHook({ getMethod, requestMethod }),
  }));
  jest.doMock('react-native-view-shot', () => ({ captureRef }));
}
