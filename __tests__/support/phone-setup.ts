import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Seeing Node's Buffer, which phones lack, the library would take Expo's TextDecoder for a complete one.
jest.mock('../../node_modules/@exodus/bytes/fallback/platform.native.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('../../node_modules/@exodus/bytes/fallback/platform.native.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
