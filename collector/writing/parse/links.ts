import { isLinkable } from '~/lib/text/markdown-escape';
import type { ElementRule } from './parser';

/** A link is a style, so one that wraps blocks becomes a link in each of them. */
export const LINKS: ElementRule = {
  tags: ['a'],
  read(link, parser) {
    const { href } = link as HTMLAnchorElement;
    // A bare # is a button for a script.
    if (typeof href !== 'string' || !isLinkable(href) || link.getAttribute('href') === '#') return false;
    parser.readContent(link, { href });
    return true;
  },
};
