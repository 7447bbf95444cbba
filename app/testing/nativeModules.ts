// Stand-ins for the native code that jest-expo doesn't cover. Import it before the app.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.config') }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({ useLinkingURL: () => null }));

jest.mock('expo-sqlite/kv-store', () => {
  const disk = jest.requireActual('@/services/storage/testing/memoryDisk').memoryDisk();
  return {
    getItem: disk.get,
    multiSet: disk.setAll,
    multiRemove: disk.removeAll,
    getAllKeys: disk.keys,
  };
});

const mockAudio = () => jest.requireActual('@/services/audio/testing/simulatedPhone');
jest.mock('react-native-audio-api', () => mockAudio());
jest.mock('expo-audio', () => mockAudio());
jest.mock('@/services/audio/soundFiles', () => mockAudio());

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  const permission = { granted: true };
  class CameraView extends Component {
    componentDidMount = () => setTimeout(this.props.onCameraReady);
    recordAsync = () => new Promise((resolve) => (this.finish = resolve));
    stopRecording = () => this.finish({ uri: 'file:///footage.mp4' });
    render = () => null;
  }
  return { CameraView, useCameraPermissions: () => [permission] };
});
jest.mock('@/modules/reel-composer', () => ({ composeReel: jest.fn(async () => undefined) }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: () => ({ play() {} }) }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
}));

// A phone has no Buffer. Seeing Node's, the library would expect Node's TextDecoder too.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = Buffer;
  return library;
});
