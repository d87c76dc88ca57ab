// A note's number and brackets belong to the Markdown, so the page's own are removed.
import { inlineText } from '../../plain-text';
import type { BlockNode } from '../../tree';
import { labelIn } from './marks';

/** What is left when a link back is removed from the start of a note. */
const REMAINS = /^(?:\^|[[(] ?[\])]|[\])]|[:：]|\.(?= |$))[.:]?\s*/;

/** A list numbers its items itself, so a bare number at the start of one is the note's first word. */
export function opensWithOwnNumber([item]: Node[]): boolean {
  if (item?.parentNode?.nodeName !== 'OL') return false;
  const texts = document.createTreeWalker(item, NodeFilter.SHOW_TEXT);
  while (texts.nextNode() && !texts.currentNode.nodeValue?.trim());
  return /^\s*\d+\s+\S/.test(texts.currentNode.nodeValue ?? '');
}

/** Takes the label, if the note still has it, and its punctuation from the start of a note. */
export function removeLabel(blocks: BlockNode[], label: string | null): void {
  const [first] = blocks;
  if (first?.kind !== 'paragraph') return;
  const { content } = first;
  if (label && content[0] && content[0].kind !== 'mark') {
    const word =
      inlineText(content[0].kind === 'script' ? content[0].content : [content[0]]).split(
        / |[:：](?!\d)|(?<=[）】〕］])/,
        1,
      )[0] ?? '';
    if (labelIn(word) === label) {
      if (content[0].kind === 'text') content[0].text = content[0].text.slice(word.length);
      else content.shift();
    }
  }
  for (let lead = content[0]; lead?.kind === 'text' || lead?.kind === 'break'; lead = content[0]) {
    if (lead.kind === 'text' && (lead.text = lead.text.trimStart().replace(REMAINS, ''))) break;
    content.shift();
  }
  if (!content.length) blocks.shift();
}
