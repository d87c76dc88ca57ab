/** Text follows the browser's font size, but react-native-web always reports a scale of 1. */
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useFontScale(): number {
  return scale;
}
