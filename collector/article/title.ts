import { collapseSpaces } from '~/lib/text/spaces';
import type { Head } from './outline/types';
import type { PageAnalysis } from './analysis';
import { SOFT_HYPHEN, wordsOf } from './features/text';
import { documentTitle, isStated, siteNameTest, statedTitles, withoutSite } from './features/titles';

/** A heading may also hold a kicker, a date or a button. The part that is exactly a stated title is the headline. */
function statedPart(nodes: Node[], whole: string, head: Head): string | undefined {
  const titles = statedTitles(head).filter(({ weight }) => weight === 1);
  if (isStated(whole, titles)) return whole;
  const parts = nodes.length === 1 ? Array.from(nodes[0]?.childNodes ?? []) : nodes;
  const isEmphasis = ({ nodeName }: Node): boolean => /^(EM|I|B|CODE|MARK)$/.test(nodeName);
  if (parts.some(isEmphasis)) return undefined;
  return parts
    .map(({ textContent }) => collapseSpaces(textContent ?? ''))
    .find((text) => text.length > whole.length / 2 && whole.includes(text) && isStated(text, titles));
}

/** The headline; with none, the document's title; with neither, the host. */
export function findTitle(analysis: PageAnalysis | null, head: Head): string {
  if (!analysis?.headline) return documentTitle(head) || location.hostname;
  const { block, index } = analysis.headline;
  const nodes = analysis.live.blocks[index] ?? [];
  const last = nodes[nodes.length - 1];
  // A permalink or a button often ends a heading.
  const label = nodes.length > 1 && /^(A|BUTTON)$/.test(last?.nodeName ?? '') ? (last?.textContent?.trim() ?? '') : '';
  const isControl = block.text.endsWith(label) && (last?.nodeName === 'BUTTON' || !wordsOf(label).length);
  const text = (isControl && block.text.slice(0, block.text.length - label.length).trim()) || block.text;
  const headline = statedPart(nodes, text, head) ?? text;
  // Some pages repeat their whole document title as the heading.
  const bare = headline === head.title ? withoutSite(headline, siteNameTest(head)) : headline;
  return bare.replaceAll(SOFT_HYPHEN, '').replace(/\s*[¶\u200b]+$/, '');
}
