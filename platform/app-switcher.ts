import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Android has one flag for the app switcher's picture and for screenshots. */
export function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
