import { resolveAddress } from '~/lib/text/markup';
import { collapseSpaces } from '~/lib/text/spaces';
import type { Extraction } from '~/types/extraction';
import { metaValue, pageProperty } from './tags';

const MAX_LENGTH = 500;

/** What is absent is empty. */
export interface Preview {
  title: string;
  description: string;
}

const tidy = (text = ''): string => collapseSpaces(text.slice(0, MAX_LENGTH));

export function searchPreview(page: Extraction): Preview {
  return { title: tidy(pageProperty(page, 'title')), description: tidy(metaValue(page, 'description')) };
}

export function socialPreview(page: Extraction): Preview & { picture: string | null } {
  const { title, description } = searchPreview(page);
  const picture = metaValue(page, 'og:image', 'twitter:image');
  return {
    title: tidy(metaValue(page, 'og:title', 'twitter:title')) || title,
    description: tidy(metaValue(page, 'og:description', 'twitter:description')) || description,
    picture: picture ? resolveAddress(picture, page.finalUrl) : null,
  };
}
