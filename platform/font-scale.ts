import { useWindowDimensions } from 'react-native';

/** How many times its usual size the user has made text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
