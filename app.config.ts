import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.pageextractor.app';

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
    fontFamily: 'JetBrains Mono',
    fontDefinitions: [
      { path: 'node_modules/@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf', weight: 400 },
    ],
  },
];

const config: ExpoConfig = {
  name: 'Page Extractor',
  slug: 'page-extractor',
  version: '1.0.0',
  scheme: 'pageextractor',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    [
      'expo-font',
      {
        android: { fonts: FONTS },
        ios: { fonts: FONTS.flatMap(({ fontDefinitions }) => fontDefinitions.map(({ path }) => path)) },
      },
    ],
  ],
};

export default config;
