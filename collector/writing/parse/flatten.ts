// Blocks as one row of inlines, for places where Markdown has no blocks: cells, headings and scripts.
import { itemMarker } from '../plain-text';
import { PLAIN, plainRun, type BlockNode, type InlineNode } from '../tree';

const CODE = { ...PLAIN, code: true };

function joined(lines: InlineNode[][], separator: InlineNode): InlineNode[] {
  return lines.filter((line) => line.length).flatMap((line, index) => (index ? [separator, ...line] : line));
}

function linesOf(block: BlockNode): InlineNode[][] {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return [block.content];
    case 'code':
      return block.code.split('\n').map((line) => (line.trim() ? [plainRun(line.replaceAll('\t', '    '), CODE)] : []));
    case 'formula':
      return [[{ kind: 'formula', tex: block.tex, style: PLAIN }]];
    case 'quote':
      return block.blocks.flatMap(linesOf);
    case 'list':
      return block.items.map((item) => [plainRun(itemMarker(item)), ...asLines(item.blocks)]);
    case 'table':
      return block.rows.map((cells) => joined(cells, plainRun(' · ')));
    case 'rule':
      return [];
  }
}

/** With a line break between blocks. */
export function asLines(blocks: BlockNode[]): InlineNode[] {
  const [first] = blocks;
  if (blocks.length === 1 && first?.kind === 'paragraph') return first.content;
  return joined(blocks.flatMap(linesOf), { kind: 'break', style: PLAIN });
}

export function asOneLine(blocks: BlockNode[]): InlineNode[] {
  return asLines(blocks).map((inline) => (inline.kind === 'break' ? plainRun(' ', inline.style) : inline));
}

/** For headings and header cells, which are bold already. */
export function withoutBold(content: InlineNode[]): InlineNode[] {
  return content.map((inline) => ({ ...inline, style: { ...inline.style, strong: false } }));
}
