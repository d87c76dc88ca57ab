import { Asset } from 'expo-media-library';
import { PlainError } from '~/lib/errors';
import { files } from './files';
import { mayAddPhotos } from './photo-permission';

/** Android would take an SVG or ICO file too, and then show a blank tile for it. */
const PHOTO_FILE = /\.(jpg|png|gif|webp|heic|avif|bmp|tiff)$/;

/** Adds a file in the files folder to the photo library. False if the library does not take it. */
export async function addToPhotos(path: string): Promise<boolean> {
  if (!PHOTO_FILE.test(path)) return false;
  if (!(await mayAddPhotos())) {
    throw new PlainError('Page Extractor may not add to your photos. Allow it in the system’s Settings.');
  }
  return Asset.create(files.uri(path)).then(
    () => true,
    () => false,
  );
}
