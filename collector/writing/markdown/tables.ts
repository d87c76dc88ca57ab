import type { Table } from '../tree';
import { inlineNodes } from './inlines';
import { asBlock, element, type Rules } from './nodes';

/** A pipe table must have a header, so one without gets an empty row, and its first row stays data. */
export function tableElement({ rows, hasHeader }: Table): HTMLElement {
  const cells = rows.map((row) => row.map((content) => element('td', inlineNodes(content, true))));
  const header = hasHeader ? [] : [(rows[0] ?? []).map(() => element('td', []))];
  return element(
    'table',
    [...header, ...cells].map((row) => element('tr', row)),
  );
}

export const TABLE_RULES: Rules = {
  table: { filter: 'table', replacement: (content) => asBlock(content.trimEnd()) },
  row: {
    filter: 'tr',
    replacement: (content, node) =>
      `|${content}\n${node.previousSibling ? '' : `|${' --- |'.repeat(node.childNodes.length)}\n`}`,
  },
  cell: { filter: 'td', replacement: (content) => ` ${content.replace(/ *\n/g, '<br>').replace(/\|/g, '\\|')} |` },
};
