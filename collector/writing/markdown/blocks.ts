import { escapeHeadingEnd, escapeLineStart, fencedCode } from '~/lib/text/markdown-escape';
import type { BlockNode, Note } from '../tree';
import { displayedFormula } from './formulas';
import { inlineMarkdown } from './inlines';
import { listElements, spacingIn } from './lists';
import { asBlock, dataOf, element, indented, written, type Rules } from './nodes';
import { tableElement } from './tables';

const NOTE_INDENT = 4;

function blockElement(block: Exclude<BlockNode, { kind: 'list' | 'paragraph' }>): HTMLElement {
  switch (block.kind) {
    case 'heading':
      return element(`h${Math.max(block.level, 2)}`, [written(inlineMarkdown(block.content))]);
    case 'code':
      return element('pre', [block.code], { language: block.language });
    case 'formula':
      return element('figure', [block.tex]);
    case 'quote':
      return element('blockquote', blockElements(block.blocks));
    case 'table':
      return tableElement(block);
    case 'rule':
      return element('hr', []);
  }
}

export function blockElements(blocks: BlockNode[]): HTMLElement[] {
  const elements: HTMLElement[] = [];
  // Turndown's time goes by the element, so paragraphs in a row share one.
  const paragraphs: string[] = [];
  blocks.forEach((block, index) => {
    if (block.kind === 'list') {
      for (const list of listElements(block, elements.at(-1), blockElements)) elements.push(list);
    } else if (block.kind !== 'paragraph') {
      elements.push(blockElement(block));
    } else {
      paragraphs.push(inlineMarkdown(block.content));
      if (blocks[index + 1]?.kind !== 'paragraph')
        elements.push(element('p', [written(paragraphs.splice(0).join('\n\n'))]));
    }
  });
  return elements;
}

export function noteElement({ key, blocks }: Note): HTMLElement {
  // A note without words still needs its definition, or its mark would show as text.
  return element('aside', blocks.length ? blockElements(blocks) : ['…'], { key });
}

export const BLOCK_RULES: Rules = {
  paragraph: {
    filter: 'p',
    replacement(content, { parentNode }) {
      const spacing = spacingIn(parentNode);
      return spacing + content.split('\n').map(escapeLineStart).join('\n') + spacing;
    },
  },
  heading: {
    filter: ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'],
    replacement: (content, node) => asBlock(`${'#'.repeat(Number(node.nodeName[1]))} ${escapeHeadingEnd(content)}`),
  },
  codeBlock: {
    filter: 'pre',
    replacement: (_content, node) => asBlock(fencedCode(node.textContent ?? '', dataOf(node, 'language'))),
  },
  formula: { filter: 'figure', replacement: (tex) => asBlock(displayedFormula(tex)) },
  quote: {
    filter: 'blockquote',
    replacement: (content) =>
      asBlock(
        content
          .trim()
          .split('\n')
          .map((line) => (line ? `> ${line}` : '>'))
          .join('\n'),
      ),
  },
  written: { filter: 'code', replacement: (markdown) => markdown },
  rule: { filter: 'hr', replacement: () => asBlock('---') },
  note: {
    filter: 'aside',
    replacement(content, node) {
      const opening = /^(P|#text)$/.test(node.firstChild?.nodeName ?? '') ? ' ' : '\n';
      return asBlock(`[^${dataOf(node, 'key')}]:${indented(opening + content.trim(), NOTE_INDENT)}`);
    },
  },
};
