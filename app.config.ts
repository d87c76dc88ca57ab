import type { ExpoConfig } from 'expo/config';
import icons from './assets/icons/icons.json';

const APP_ID = 'org.pageextractor.app';
const SCHEME = 'pageextractor';

const inter = (folder: string, weight: number, style: 'normal' | 'italic' = 'normal') => ({
  path: `node_modules/@expo-google-fonts/inter/${folder}/Inter_${folder}.ttf`,
  weight,
  style,
});

const FONTS = [
  {
    fontFamily: 'Inter',
    fontDefinitions: [
      inter('400Regular', 400),
      inter('400Regular_Italic', 400, 'italic'),
      inter('500Medium', 500),
      inter('600SemiBold', 600),
      inter('700Bold', 700),
      inter('700Bold_Italic', 700, 'italic'),
    ],
  },
  {
    fontFamily: 'Source Code Pro',
    fontDefinitions: [
      { path: 'node_modules/@expo-google-fonts/source-code-pro/400Regular/SourceCodePro_400Regular.ttf', weight: 400 },
    ],
  },
];

const picture = (name: string): string => `./assets/icons/${name.toLowerCase()}.png`;

const [USUAL_ICON, ...ALTERNATE_ICONS] = icons.map(({ name, ground }) => ({
  name,
  ios: picture(name),
  android: {
    foregroundImage: picture(`${name}-foreground`),
    monochromeImage: picture('monochrome'),
    backgroundColor: ground,
  },
}));

/** Libraries ask for the first few. Android hands a page the camera, microphone or location if the app holds them. */
const BLOCKED_PERMISSIONS = [
  ...['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'ACCESS_MEDIA_LOCATION'],
  ...['IMAGES', 'VIDEO', 'AUDIO', 'VISUAL_USER_SELECTED'].map((kind) => `READ_MEDIA_${kind}`),
  ...['CAMERA', 'RECORD_AUDIO', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
].map((name) => `android.permission.${name}`);

/** Runs in Safari's page. The extension's own script would share `document.baseURI`, which a `<base>` tag changes. */
const SHARE_THE_PAGE_ITSELF = 'return completionFunction({ baseURI: document.URL, meta: "{}" });';

const config: ExpoConfig = {
  name: 'Page Extractor',
  slug: 'page-extractor',
  version: '2.0.0',
  scheme: SCHEME,
  icon: USUAL_ICON?.ios,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // Any other key in here would cancel this one, and with it http:// pages.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Page Extractor reaches the pages and the sync server that you name on this network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: USUAL_ICON?.android,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    // An alternate icon replaces the main activity with an alias, which gets only the filters that are listed here.
    intentFilters: [
      { action: 'SEND', category: ['DEFAULT'], data: [{ mimeType: 'text/plain' }] },
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: SCHEME }] },
    ],
  },
  web: { output: 'single', favicon: picture('favicon') },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-font',
      {
        android: { fonts: FONTS },
        ios: { fonts: FONTS.flatMap(({ fontDefinitions }) => fontDefinitions.map(({ path }) => path)) },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: picture('splash-light'),
        imageWidth: 128,
        backgroundColor: '#ffffff',
        dark: { image: picture('splash-dark'), backgroundColor: '#09090b' },
      },
    ],
    ['expo-alternate-app-icons', ALTERNATE_ICONS],
    ['./plugins/with-opaque-alternate-icons', ALTERNATE_ICONS],
    [
      'expo-share-intent',
      {
        // It also names the Xcode target, so it must differ from the app's name.
        iosShareExtensionName: 'Extract Page',
        iosActivationRules: {
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsText: true,
        },
        preprocessorInjectJS: SHARE_THE_PAGE_ITSELF,
        // All that it would add there is in `intentFilters`.
        disableAndroid: true,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your library when the lock is on.' }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Page Extractor adds the images that you choose to your photos.',
        granularPermissions: [],
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true }, ios: { enableSceneSupport: true } }],
    './plugins/with-quiet-web-view',
    './plugins/with-no-browsing-traces',
    './plugins/with-no-replayed-intent',
    './plugins/with-left-to-right-layout',
  ],
};

export default config;
