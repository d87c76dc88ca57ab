// `<use>` takes symbols only from the page's own origin, so those of other files are copied into the page.
import { hrefOf, referencedElement } from '../images/sprites';
import type { Changes, Root } from './changes';

const REFERENCE = /(\sid="|href="#|url\((?:&quot;|['"])?#)([^"')&]+)/g;

export function keepSprites(root: Root, { change }: Changes): void {
  const files: Document[] = [];
  const copied = new Set<Element>();

  /** The element and all that it refers to, under ids that the page doesn't have. */
  function copy(element: Element | null, prefix: string): string {
    if (!element || copied.has(element)) return '';
    copied.add(element);
    let needed = '';
    const markup = new XMLSerializer().serializeToString(element).replace(REFERENCE, (_, lead: string, id: string) => {
      const target = element.ownerDocument.getElementById(id);
      if (!element.contains(target)) needed += copy(target, prefix);
      return lead + prefix + id;
    });
    return markup + needed;
  }

  for (const use of root.querySelectorAll('use')) {
    const symbol = referencedElement(use, hrefOf(use));
    const file = symbol?.ownerDocument;
    if (!file || file === use.ownerDocument) continue;
    if (!files.includes(file)) files.push(file);
    const prefix = `sprite-${files.indexOf(file)}-`;
    const markup = copy(symbol, prefix);
    change(use, {
      attributes: { href: `#${prefix}${symbol.id}`, 'xlink:href': null },
      after: markup && `<defs>${markup}</defs>`,
    });
  }
}
