import { requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

const ANDROID_11 = 30;

/** From Android 11 on, adding a picture needs no permission. */
export async function mayAddPhotos(): Promise<boolean> {
  return Number(Platform.Version) >= ANDROID_11 || (await requestPermissionsAsync(true)).granted;
}
