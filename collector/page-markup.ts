import { describeMarkup, type DescribedMarkup } from '~/lib/text/markup';
import type { PageElements } from './dom/elements';
import { isHidden } from './dom/visibility';
import { nameOf, unseenNameOf } from './links/name';

const DESCRIBED = 'h1, h2, h3, h4, h5, h6, [role="heading"], link, script[type], iframe, frame';

function isShown(heading: Element): boolean {
  return (
    !isHidden(heading) && heading.getClientRects().length > 0 && getComputedStyle(heading).visibility === 'visible'
  );
}

/** Shadow roots count as part of the page, and frames as pages of their own. */
export function readMarkup({ elements, nested }: PageElements): DescribedMarkup {
  const tags = nested.size
    ? elements.filter((element) => element.ownerDocument === document && element.matches(DESCRIBED))
    : Array.from(document.querySelectorAll(DESCRIBED));
  return describeMarkup(tags, document.baseURI, (heading) => ({
    text: nameOf(heading) || unseenNameOf(heading),
    shown: isShown(heading),
  }));
}
