import { collapseSpaces } from '~/lib/text/spaces';
import type { ImageItem } from '~/types/image';
import type { Row } from './rows';
import { textOf } from './spans';

/** The listed pictures by every address that the Markdown may have for one, since measuring can pick another variant. */
export function imagesByAddress(images: ImageItem[]): Map<string, ImageItem> {
  const variants = images.flatMap((image) => image.variants.map(({ src }) => [src, image] as const));
  return new Map([...variants, ...images.map((image) => [image.src, image] as const)]);
}

/** A caption that is a paragraph, and not its picture's title, is known by repeating that of the picture above it. */
export function isCaption({ block }: Row, previous: Row | undefined, images: Map<string, ImageItem>): boolean {
  if (block.type !== 'paragraph' || previous?.block.type !== 'paragraph') return false;
  const caption = images.get(previous.block.content.spans().at(-1)?.picture ?? '')?.caption;
  return Boolean(caption) && caption === collapseSpaces(textOf(block.content.spans()));
}
