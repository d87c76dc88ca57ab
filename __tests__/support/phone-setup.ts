import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import './phone-timers';

// A ceiling for a busy machine, where the default of one second runs out.
configure({ asyncUtilTimeout: 60_000 });

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  clamp: (value, least, most) => Math.min(most, Math.max(least, value)),
}));
// `fireEvent` presses have no place and no time between them, so any two would be a double tap.
jest.mock('~/components/ui/press-guard', () => ({
  GuardedPressable: jest.requireActual('react-native').Pressable,
  PressShield: () => null,
}));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' }, ImageManipulator: {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => jest.requireActual('./native-sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
}));
// Metro takes the source, in which Babel finds the gesture's worklets. Jest would take the compiled file.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Nothing is laid out here, so lists are told their sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(900),
    measureFirstChildLayout: measured(900),
    measureItemLayout: measured(50),
  };
});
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
// No web view runs here. gzip-view.test.tsx runs the real one's script.
jest.mock('~/platform/web-views/gzip-view', () => {
  const { gunzipSync, gzipSync } = jest.requireActual('node:zlib');
  const gzip = async (text) => Uint8Array.from(gzipSync(text));
  return { GzipView: () => null, viewGzip: { gzip, gunzip: async (bytes) => gunzipSync(bytes).toString() } };
});
jest.mock('../../node_modules/@preeternal/react-native-cookie-manager/lib/module/NativeCookieManager', () => ({
  __esModule: true,
  default: jest.requireActual('./native-cookies').cookieManager,
}));
jest.mock('~/platform/web-views/site-data', () => ({ siteData: jest.requireActual('./native-cookies').siteData }));
