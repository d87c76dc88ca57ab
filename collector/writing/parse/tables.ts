import { collapseSpaces } from '~/lib/text/spaces';
import { forEachFlatChild, isElement } from '../../dom/flat-tree';
import { isLayoutTable } from '../../dom/tables';
import { isHidden } from '../../dom/visibility';
import { nameOf } from '../../links/name';
import { plainRun, type BlockNode } from '../tree';
import type { ElementRule, Parser } from './parser';
import { gridOf, type Cell } from './table-grid';

type Part = 'section' | 'row' | 'header' | 'cell' | 'wrapper';

/** By tag or by role. */
const PARTS = new Map<string, Part>([
  ['thead', 'section'],
  ['tbody', 'section'],
  ['tfoot', 'section'],
  ['tr', 'row'],
  ['row', 'row'],
  ['th', 'header'],
  ['columnheader', 'header'],
  ['rowheader', 'header'],
  ['td', 'cell'],
  ['cell', 'cell'],
  ['gridcell', 'cell'],
]);
const ANY_CELL = 'td, th, [role$="cell"], [role$="header"]';
const CONTROL = 'a, button, [role="button"], input[type="checkbox"]:enabled';

function partOf(element: Element): Part | null {
  const part = PARTS.get(element.localName) ?? PARTS.get(element.getAttribute('role') ?? '');
  return part ?? (!element.matches('caption, table') && element.querySelector(ANY_CELL) ? 'wrapper' : null);
}

function asBlocks(label: string): BlockNode[] {
  const text = collapseSpaces(label);
  return text ? [{ kind: 'paragraph', content: [plainRun(text)] }] : [];
}

/** The value of a cell that has only a checkbox or an icon. */
function iconValue(cell: Element): BlockNode[] {
  const box = cell.querySelector<HTMLInputElement>('input[type="checkbox"]');
  return asBlocks(box ? (box.checked ? '☑' : '☐') : nameOf(cell));
}

/** On a narrow screen, many tables hide their header and have CSS put its words before each cell. */
function headerFromLabels(table: Element): Cell[] {
  const cells = table.querySelector('td:is([data-label], [data-th], [data-title])')?.parentElement?.children ?? [];
  return Array.from(cells, (cell) => {
    const { label, th, title } = (cell as HTMLElement).dataset;
    return { blocks: asBlocks(label ?? th ?? title ?? ''), isHeader: true, columns: 1, rows: 1 };
  });
}

function readCell(element: Element, isHeader: boolean, rowsLeft: number, parser: Parser): Cell {
  const span = (name: string): number =>
    element.hasAttributes()
      ? parseInt(element.getAttribute(name) ?? element.getAttribute(`aria-${name}`) ?? '', 10)
      : NaN;
  const rows = span('rowspan');
  return {
    // A cell that the selection leaves out, as it does an empty one, still holds its place.
    blocks: parser.enters(element) ? parser.blocksIn(element) : [],
    isHeader,
    columns: span('colspan') || 1,
    // A span of 0 reaches to the end of the section.
    rows: rows >= 0 ? Math.min(rows || Infinity, rowsLeft) : 1,
  };
}

/** Reads the rows. Captions and anything else that isn't in a cell go before the table. */
function readRows(table: Element, parser: Parser): Cell[][] {
  const sections: Record<string, Cell[][]> = { thead: [], tbody: [], tfoot: [] };
  let section = 'tbody';
  let row: Cell[] = [];
  let rowsLeft = Infinity;
  let hasHeader = false;

  function visit(node: Node): void {
    const part = isElement(node) ? partOf(node) : null;
    if (!isElement(node) || !part) return parser.read(node);
    if (isHidden(node)) return;
    if (part === 'cell' || part === 'header') {
      if (!row.length) sections[section]?.push(row);
      const cell = readCell(node, part === 'header' || section === 'thead', rowsLeft + 1, parser);
      if (hasHeader && !cell.blocks.length && node.firstElementChild && !node.querySelector(CONTROL))
        cell.blocks = iconValue(node);
      hasHeader ||= cell.isHeader;
      row.push(cell);
      return;
    }
    if (part === 'section') [section, rowsLeft] = [node.localName, node.childElementCount];
    if (part === 'row') [row, rowsLeft] = [[], rowsLeft - 1];
    if (parser.enters(node)) forEachFlatChild(node, visit);
    else if (part === 'row') sections[section]?.push(row);
  }
  forEachFlatChild(table, visit);
  const labels = hasHeader || table.querySelector('table') ? [] : headerFromLabels(table);
  if (labels.length > 1) sections.thead = [labels];
  return Object.values(sections).flat();
}

export const TABLES: ElementRule = {
  tags: ['table'],
  roles: ['table', 'grid', 'treegrid'],
  read(element, parser) {
    if (!parser.canNest) return false;
    const { flow } = parser;
    flow.finish();
    const rows = readRows(element, parser);
    const table = isLayoutTable(element) ? null : gridOf(rows);
    if (table?.rows.length) flow.addBlock(table);
    else for (const { blocks } of rows.flat()) for (const block of blocks) flow.addBlock(block);
    return true;
  },
};
