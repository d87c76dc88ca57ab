import { Readability } from '@mozilla/readability';
import { collapseSpaces } from '~/lib/text/spaces';
import { flatParent } from '../dom/flat-tree';
import { wholePage, type Selection } from './selection';

function textNodes(root: Node): Text[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes;
}

/** Keeps the smallest element that holds what Readability takes for the article. */
export function selectArticle(): Selection {
  const headline = document.querySelector('h1');
  const title = collapseSpaces(headline?.textContent ?? '') || collapseSpaces(document.title) || location.hostname;
  const copy = document.cloneNode(true) as Document;
  const originals = textNodes(document);
  const liveNodes = new Map(textNodes(copy).map((node, index) => [node, originals[index]]));
  const content = new Readability<Node>(copy, { serializer: (node) => node, charThreshold: 0 }).parse()?.content;
  const kept = content ? textNodes(content).flatMap((node) => (node.data.trim() && liveNodes.get(node)) || []) : [];
  let root = kept[0] ? flatParent(kept[0]) : null;
  while (root && !root.contains(kept.at(-1) ?? null)) root = flatParent(root);
  return root ? { found: true, title, headline, root, keeps: () => true } : wholePage({ title, headline });
}
