import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** The light tap that confirms a copy or a save. Devices with no motor do nothing. */
export function hapticTap(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
