// Which of a page's pictures the grid shows, and in what order.
import { z } from 'zod';
import { IMAGE_KINDS, type ImageItem } from '~/types/image';
import { isTiny } from './traits';

const imageViewSchema = z.object({
  inArticle: z.boolean().catch(false),
  missingAlt: z.boolean().catch(false),
  hideTiny: z.boolean().catch(false),
  kind: z.enum(['all', ...IMAGE_KINDS]).catch('all'),
  sort: z.enum(['page', 'largest', 'smallest']).catch('page'),
});
export type ImageView = z.infer<typeof imageViewSchema>;

export const EVERY_IMAGE: ImageView = imageViewSchema.parse({});

/** A view that travelled as JSON in a route. */
export function parseView(json = '{}'): ImageView {
  try {
    return imageViewSchema.parse(JSON.parse(json));
  } catch {
    return EVERY_IMAGE;
  }
}

function passes(image: ImageItem, { inArticle, missingAlt, hideTiny, kind }: ImageView): boolean {
  return (
    (!inArticle || image.inArticle) &&
    (!missingAlt || image.altMissing) &&
    (!hideTiny || !isTiny(image)) &&
    (kind === 'all' || image.kind === kind)
  );
}

/** Sorted by size, pictures of equal size keep the page's order, and those of unknown size come last. */
export function viewImages(images: ImageItem[], view: ImageView): ImageItem[] {
  const shown = images.filter((image) => passes(image, view));
  if (view.sort === 'page') return shown;
  const sign = view.sort === 'largest' ? -1 : 1;
  const rank = ({ width, height }: ImageItem): number => (width && height ? sign * width * height : Number.MAX_VALUE);
  return shown.sort((a, b) => rank(a) - rank(b));
}

export interface FilterCounts {
  inArticle: number;
  missingAlt: number;
  /** How many are tiny, and so would be hidden. */
  hideTiny: number;
  kinds: Record<ImageView['kind'], number>;
}

/** What each filter matches, among the pictures that the other filters let through. */
export function filterCounts(images: ImageItem[], view: ImageView): FilterCounts {
  const count = (change: Partial<ImageView>): number => {
    const changed = { ...view, ...change };
    return images.filter((image) => passes(image, changed)).length;
  };
  const kinds = (['all', ...IMAGE_KINDS] as const).map((kind) => [kind, count({ kind })]);
  return {
    inArticle: count({ inArticle: true }),
    missingAlt: count({ missingAlt: true }),
    hideTiny: count({ hideTiny: false }) - count({ hideTiny: true }),
    kinds: Object.fromEntries(kinds) as FilterCounts['kinds'],
  };
}
