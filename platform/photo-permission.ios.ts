import { requestPermissionsAsync } from 'expo-media-library';

/** Asks only to add pictures, never to read them. */
export async function mayAddPhotos(): Promise<boolean> {
  return (await requestPermissionsAsync(true)).granted;
}
