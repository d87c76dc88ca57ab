import type { Selection } from '../article/selection';
import { forEachFlatChild, isElement, isText } from '../dom/flat-tree';
import { isHidden } from '../dom/visibility';
import { pictureAddress } from '../images/picture-address';

export interface ArticleTree {
  /** A copy in a document of its own, where nothing loads or runs. */
  root: HTMLElement;
  /** Whether a live element is part of the tree. */
  includes(element: Element): boolean;
}

export function buildTree({ root, keeps, headline }: Selection): ArticleTree {
  const inert = document.implementation.createHTMLDocument('');
  const copied = new Set<Element>();

  function copyChildren(source: Element, target: Element): void {
    forEachFlatChild(source, (node) => {
      if (node === headline || !keeps(node)) return;
      if (isText(node)) target.append(node.data);
      if (!isElement(node) || isHidden(node)) return;
      const copy = target.appendChild(inert.importNode(node, false));
      if (node.localName === 'a' && node.hasAttribute('href'))
        copy.setAttribute('href', (node as HTMLAnchorElement).href);
      if (node.localName === 'img') copy.setAttribute('src', pictureAddress(node as HTMLImageElement) ?? '');
      copied.add(node);
      copyChildren(node, copy);
    });
  }

  copyChildren(root, inert.body);
  return { root: inert.body, includes: (element) => copied.has(element) };
}
