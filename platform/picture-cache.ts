import { Image } from 'expo-image';

/** Drops every picture that expo-image keeps, so that none of a deleted item stays on the device. */
export async function clearPictureCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
