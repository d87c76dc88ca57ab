// Readability takes longer than all the rest, so it is asked only where the model is uncertain about running text.
import type * as Mozilla from '@mozilla/readability';
import { uncertaintyOf } from './model/uncertainty';
import type { LiveNodes } from './outline/types';
import type { PageFeatures } from './features/types';

const LEAST_UNCERTAINTY = 0.2;
/** On listings and grids, which have less prose than this, Readability is no guide. */
const LEAST_PROSE_SHARE = 0.5;
/** What its verdict multiplies a passage's odds by. It takes only one container, so leaving out means less. */
const ODDS = { kept: 1.8, leftOut: 0.8 };
/** Its time grows faster than the page does. */
const MOST_ELEMENTS = 5000;
const DEEPEST = 60;

function textNodes(root: Node): Node[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Node[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode);
  return nodes;
}

/** The live nodes that hold text which Readability keeps. It works on a copy. */
function keptByReadability(page: Document): Set<Node> {
  const copy = page.cloneNode(true) as Document;
  const originals = textNodes(page);
  const originalOf = new Map(textNodes(copy).map((node, index) => [node, originals[index]]));
  // Unwrapping these, and trying again after a short result, both parse text, which Trusted Types forbid.
  for (const noscript of copy.querySelectorAll('noscript')) noscript.remove();
  const options = { charThreshold: 1, disableJSONLD: true, serializer: (node: Node) => node };
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would set it up on every page.
  const { Readability } = require('@mozilla/readability') as typeof Mozilla;
  const kept = new Set<Node>();
  try {
    const content = new Readability(copy, options).parse()?.content;
    for (const text of content ? textNodes(content) : []) {
      let node: Node | null | undefined = text.nodeValue?.trim() ? originalOf.get(text) : null;
      for (; node && !kept.has(node); node = node.parentNode) kept.add(node);
    }
  } catch {
    // Then it has no opinion.
  }
  return kept;
}

/** The probabilities of the passages, moved towards Readability's choice if they leave the article uncertain. */
export function withReadabilityVote(
  { page, regions, passages }: PageFeatures,
  live: LiveNodes,
  probabilities: Float32Array,
): Float32Array {
  if (page.prose < LEAST_PROSE_SHARE * page.size || uncertaintyOf(passages, probabilities) < LEAST_UNCERTAINTY)
    return probabilities;
  const owner = live.boxes[0]?.ownerDocument;
  if (!owner || owner.getElementsByTagName('*').length > MOST_ELEMENTS || regions.some(({ depth }) => depth > DEEPEST))
    return probabilities;
  const kept = keptByReadability(owner);
  if (!kept.size) return probabilities;
  return probabilities.map((probability, index) => {
    const odds = live.blocks[index]?.some((node) => kept.has(node)) ? ODDS.kept : ODDS.leftOut;
    return (probability * odds) / (probability * odds + 1 - probability);
  });
}
