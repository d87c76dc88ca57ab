import { useWindowDimensions } from 'react-native';
import { useFontScale } from '~/platform/font-scale';

/** Below this, which only large text comes to, rows of controls wrap and long labels give way to icons. */
const CRAMPED = 300;

/** The width of a screen that would hold as much text at the usual size. */
export function useTextRoom(): number {
  return useWindowDimensions().width / useFontScale();
}

export function useIsCramped(): boolean {
  return useTextRoom() < CRAMPED;
}
