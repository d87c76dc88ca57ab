import { openBrowserAsync } from 'expo-web-browser';
import { nativeAddress } from './native-address';

/** Shows a web address in the system's browser view, over the app. */
export async function previewPage(url: string): Promise<void> {
  // On a computer it is a window, which must get no handle on the app's own.
  await openBrowserAsync(nativeAddress(url), {
    showTitle: true,
    createTask: false,
    windowFeatures: { noopener: true, noreferrer: true },
  });
}
