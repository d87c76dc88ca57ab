import { isLinkable } from '~/lib/text/markdown-escape';
import type { Kind } from './kind';

/** A link is a style, so one that wraps blocks becomes a link in each of them. */
export const LINKS: Kind = {
  tags: ['a'],
  read(link, reader) {
    const { href } = link as HTMLAnchorElement;
    // A bare # is a button for a script.
    if (typeof href !== 'string' || !isLinkable(href) || link.getAttribute('href') === '#') return false;
    reader.readContent(link, { href });
    return true;
  },
};
