import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Android has one flag for the app switcher's picture and for screenshots. */
export async function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  // The library sets the flag only once, yet it goes with the window, which Android makes anew when the text size changes.
  await Promise.all([allowScreenCaptureAsync(), hidden && preventScreenCaptureAsync()]);
}
