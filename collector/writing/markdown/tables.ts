import type { InlineNode, TableNode } from '../tree';
import { inlineMarkdown } from './inlines';
import { asBlock, dataOf, element, written, type Rules } from './nodes';

function rowElement(cells: InlineNode[][]): HTMLElement {
  const markdown = cells.map((content) => inlineMarkdown(content, true).replaceAll('|', '\\|'));
  return element('tr', [written(`| ${markdown.join(' | ')} |`)]);
}

/** A pipe table must have a header, so one without gets an empty row, and its first row stays data. */
export function tableElement({ rows, hasHeader }: TableNode): HTMLElement {
  const columns = rows[0] ?? [];
  const all = hasHeader ? rows : [columns.map(() => []), ...rows];
  return element('table', all.map(rowElement), { divider: `|${' --- |'.repeat(columns.length)}` });
}

export const TABLE_RULES: Rules = {
  table: {
    filter: 'table',
    replacement: (rows, node) => asBlock(rows.replace('\n', `\n${dataOf(node, 'divider')}\n`).trimEnd()),
  },
  row: { filter: 'tr', replacement: (cells) => `${cells}\n` },
};
