// Tells tables of data from tables that lay out a page. The outline and the parser both go by this.
import { collapseSpaces } from '~/lib/text/spaces';
import { isHidden } from './visibility';

const HEADINGS = 'h1, h2, h3, h4, h5, h6';
const HEADER_CELL = 'th, thead td, [role$="header"], [data-label], [data-th], [data-title]';
const DISPLAYED_FORMULA = '.katex-display, [display="block"], [display="true"]';
/** Without a header to say otherwise, a cell with this much text in several blocks is a column of the page. */
const LONGEST_DATA_CELL = 600;
const LONGEST_CELL_OF_LONE_ROW = 80;

const lengthOf = (cell: Element): number => collapseSpaces(cell.textContent ?? '').length;

const isLong = (cell: Element): boolean => lengthOf(cell) > LONGEST_DATA_CELL;

const hasSeveralBlocks = (cell: Element): boolean => cell.querySelectorAll('p, div, br, ul, ol, blockquote').length > 1;

const isFilled = (cell: Element): boolean =>
  !isHidden(cell) &&
  (!!cell.textContent?.trim() || !!cell.querySelector('img, svg, iframe, video, input, [aria-label]'));

/** Even under a header, no value has headings and this much text. */
const holdsSections = (cell: Element): boolean =>
  !!cell.firstElementChild && !!cell.querySelector(HEADINGS) && isLong(cell);

function holdsPageContent(cell: Element): boolean {
  if (!cell.firstElementChild) return false;
  const hasCodeLines = !!cell.querySelector('pre')?.textContent?.trim().includes('\n');
  if (hasCodeLines || cell.querySelector(DISPLAYED_FORMULA)) return true;
  const heading = cell.querySelector(HEADINGS);
  return heading ? lengthOf(cell) > lengthOf(heading) : isLong(cell) && hasSeveralBlocks(cell);
}

export function isLayoutTable(table: Element): boolean {
  if (/^(presentation|none)$/.test(table.getAttribute('role') ?? '')) return true;
  const rows = Array.from((table as HTMLTableElement).rows ?? table.querySelectorAll('tr, [role="row"]'))
    .filter((row) => !isHidden(row))
    .map((row) => Array.from(row.cells ?? row.querySelectorAll('[role$="cell"], [role$="header"]')).filter(isFilled))
    .filter((cells) => cells.length);
  const [first = [], second] = rows;
  const cells = rows.flat();
  const isOneColumn = cells.length === rows.length;
  if (cells.some(holdsSections)) return true;
  if (second && cells.some((cell) => cell.matches(HEADER_CELL))) {
    // A table of one column needs a header of its own to be one.
    return isOneColumn && !(first[0]?.matches(HEADER_CELL) && !second[0]?.matches(HEADER_CELL));
  }
  if (isOneColumn || table.querySelector('table') || cells.some(holdsPageContent)) return true;
  const isBrief = (cell: Element): boolean => lengthOf(cell) > 0 && lengthOf(cell) <= LONGEST_CELL_OF_LONE_ROW;
  return !second && !first.every((cell) => isBrief(cell) && !hasSeveralBlocks(cell));
}
