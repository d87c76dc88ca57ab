import { absolute, isSameName, PICTURE_EXTENSION } from './candidates';

const DECLARES_PICTURE = '[type^="image/" i], [data-type="image"], [data-pswp-width], [data-lightbox], [imageanchor]';
/** Pages that are named after the picture they show: a wiki's `File:` pages, and a code host's file views. */
const PICTURE_PAGE = /\/[^/]+(:|%3A)(?!%2F)[^/]*$|\/(blob|src\/(branch|commit|tag))\//i;

/** The picture file that the link around `thumbnail` leads to, if it leads to one. */
export function linkedFile(thumbnail: Element, src: string): string | null {
  const link = thumbnail.closest('a[href]');
  const href = link && absolute(link.getAttribute('href'), link.baseURI)?.split('#', 1)[0];
  if (!link || !href?.startsWith('http') || href === src) return null;
  // A second picture in the link, such as one for hovering, is no thumbnail of the file.
  if ((link.querySelector('img') ?? thumbnail) !== thumbnail && !isSameName(src, href)) return null;
  const [path = ''] = href.split('?', 1);
  const isNamedPicture = PICTURE_EXTENSION.test(path.slice(path.lastIndexOf('/'))) && !PICTURE_PAGE.test(path);
  // A script that resizes pictures serves the original under another query.
  return isNamedPicture || src.startsWith(`${path}?`) || link.matches(DECLARES_PICTURE) ? href : null;
}
