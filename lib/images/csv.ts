import { toCsv, type Cell } from '~/lib/export/csv';
import type { ImageItem } from '~/types/image';
import { altState, shortAddress } from './traits';

const COLUMNS: Record<string, (image: ImageItem) => Cell> = {
  Address: ({ src }) => shortAddress(src),
  Width: ({ width }) => width,
  Height: ({ height }) => height,
  'Alt state': altState,
  'Alt text': ({ alt }) => alt,
  Kind: ({ kind }) => kind,
  'In article': ({ inArticle }) => (inArticle ? 'yes' : 'no'),
  Caption: ({ caption }) => caption,
  Format: ({ format }) => format,
  Bytes: ({ bytes }) => bytes,
  'Error status': ({ errorStatus }) => errorStatus,
};

/** The list of pictures, for an audit of their alt text. */
export function imagesCsv(images: ImageItem[]): string {
  const cells = Object.values(COLUMNS);
  return toCsv(
    Object.keys(COLUMNS),
    images.map((image) => cells.map((cell) => cell(image))),
  );
}
