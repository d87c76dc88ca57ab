// Before the router reads the address, this takes the host's secret out of it.
import './host/connection';

type Face = [family: string, weight: number, style: string, file: string];

const FACES: Face[] = [
  ['Inter', 400, 'normal', require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')],
  ['Inter', 400, 'italic', require('@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf')],
  ['Inter', 500, 'normal', require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf')],
  ['Inter', 600, 'normal', require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')],
  ['Inter', 700, 'normal', require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')],
  ['Inter', 700, 'italic', require('@expo-google-fonts/inter/700Bold_Italic/Inter_700Bold_Italic.ttf')],
  [
    'Source Code Pro',
    400,
    'normal',
    require('@expo-google-fonts/source-code-pro/400Regular/SourceCodePro_400Regular.ttf'),
  ],
];

// The files become weights of one family, as phones have them. expo-font's loader can't do that.
for (const [family, weight, style, file] of FACES) {
  document.fonts.add(new FontFace(family, `url("${file}")`, { weight: String(weight), style, display: 'swap' }));
}
