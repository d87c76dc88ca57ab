import { forEachFlatChild, isElement } from '../../dom/flat-tree';
import { inlineText } from '../text/plain-text';
import type { Block, Table } from '../tree';
import { asLines } from './flatten';
import type { Kind } from './kind';
import type { Reader } from './reader';
import { gridOf, type Cell } from './table-grid';

type Part = 'row' | 'header' | 'cell' | 'caption';

const PARTS = new Map<string, Part>([
  ['tr', 'row'],
  ['row', 'row'],
  ['th', 'header'],
  ['columnheader', 'header'],
  ['rowheader', 'header'],
  ['td', 'cell'],
  ['cell', 'cell'],
  ['gridcell', 'cell'],
  ['caption', 'caption'],
]);
/** Without a header to say otherwise, a cell with this much text in several blocks is a column of the page. */
const LONGEST_DATA_CELL = 600;
const LONGEST_CELL_OF_LONE_ROW = 80;

const partOf = (element: Element): Part | undefined =>
  PARTS.get(element.localName) ?? PARTS.get(element.getAttribute('role') ?? '');

function readCell(element: Element, isHeader: boolean, rowsLeft: () => number, reader: Reader): Cell {
  const span = (name: string): number =>
    parseInt(element.getAttribute(name) ?? element.getAttribute(`aria-${name}`) ?? '1', 10);
  const rows = span('rowspan');
  return {
    blocks: reader.blocksIn(element),
    isHeader,
    columns: span('colspan') || 1,
    rows: rows > 1 || rows === 0 ? Math.min(rows || Infinity, rowsLeft()) : 1,
  };
}

/** Reads the rows. Captions and anything else that isn't in a cell go before the table. */
function readRows(table: Element, reader: Reader): Cell[][] {
  const sections = { thead: [] as Cell[][], tbody: [] as Cell[][], tfoot: [] as Cell[][] };
  let rows = sections.tbody;
  let row: Cell[] | null = null;
  let rowsLeft = Infinity;

  function visit(node: Node): void {
    if (!isElement(node)) return reader.read(node);
    const part = partOf(node);
    const section = node.localName in sections ? sections[node.localName as keyof typeof sections] : null;
    const isWrapper =
      !part && !section && node.querySelector('tr, td, [role$="row"], [role$="cell"], [role$="header"]');
    if (part === 'caption' || (!part && !section && (!isWrapper || !reader.canNest))) return reader.read(node);
    if (part === 'row') rowsLeft--;
    if (!reader.enters(node)) return;
    if (section) [rows, rowsLeft] = [section, node.childElementCount];
    if (part === 'row' || (part && !row)) rows.push((row = []));
    if (part === 'cell' || part === 'header') {
      row?.push(readCell(node, part === 'header' || rows === sections.thead, () => rowsLeft + 1, reader));
    } else {
      forEachFlatChild(node, visit);
    }
  }
  forEachFlatChild(table, visit);
  return Object.values(sections).flat();
}

const lengthOf = (blocks: Block[]): number => inlineText(asLines(blocks)).length;

function holdsPageContent({ blocks }: Cell): boolean {
  const [first] = blocks;
  if (blocks.length < 2 && first?.kind !== 'code' && first?.kind !== 'formula') return false;
  const isPageBlock = (block: Block): boolean =>
    block.kind === 'code' ? block.code.includes('\n') : block.kind === 'formula' || block.kind === 'heading';
  return blocks.some(isPageBlock) || lengthOf(blocks) > LONGEST_DATA_CELL;
}

function isLayout(table: Element, rows: Cell[][]): boolean {
  if (/^(presentation|none)$/.test(table.getAttribute('role') ?? '')) return true;
  const filled = rows.map((cells) => cells.filter(({ blocks }) => blocks.length)).filter((cells) => cells.length);
  const [first = [], second] = filled;
  if (second && filled.some((cells) => cells.some(({ isHeader }) => isHeader))) {
    // A table of one column needs a header of its own to be one.
    return filled.every((cells) => cells.length < 2) && !(first[0]?.isHeader && !second[0]?.isHeader);
  }
  if (filled.every((cells) => cells.length < 2) || table.querySelector('table')) return true;
  if (filled.some((cells) => cells.some(holdsPageContent))) return true;
  const isBrief = (length: number): boolean => length > 0 && length <= LONGEST_CELL_OF_LONE_ROW;
  return !second && !first.every(({ blocks }) => blocks.length === 1 && isBrief(lengthOf(blocks)));
}

export const TABLES: Kind = {
  tags: ['table'],
  roles: ['table', 'grid', 'treegrid'],
  read(element, reader) {
    if (!reader.canNest) return false;
    const { flow } = reader;
    flow.finish();
    const rows = readRows(element, reader);
    const table: Table | null = isLayout(element, rows) ? null : gridOf(rows);
    if (table) flow.addBlock(table);
    else for (const { blocks } of rows.flat()) for (const block of blocks) flow.addBlock(block);
    return true;
  },
};
