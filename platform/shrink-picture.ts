import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ShrinkOptions } from '~/types/platform';
import { files } from './files';

const FORMATS = { jpeg: SaveFormat.JPEG, webp: SaveFormat.WEBP };

export async function shrinkPicture(path: string, { width, format, quality }: ShrinkOptions): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(files.uri(path)).resize({ width });
  // Bitmaps are native memory, which the garbage collector is in no hurry to free.
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image.saveAsync({ format: FORMATS[format], compress: quality }).finally(() => image.release());
  const file = new File(saved.uri);
  return file.bytes().finally(() => file.delete());
}
