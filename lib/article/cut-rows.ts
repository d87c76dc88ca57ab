// A phone lays out a row all at once, so a long block is cut into several.
import { continued, type Block, type Row, type Table } from './rows';
import { inlineOf, joined, type Inline, type Span } from './spans';

export const MAX_ROW_LETTERS = 3000;
const MAX_ROW_CELLS = 160;
/** A cell with more text counts as several. */
const LETTERS_A_CELL = 80;
/** A picture takes about the room of this much text. */
const PICTURE_LETTERS = 600;
const SENTENCE = /[^]*?(?:\n|\. |。)|[^]+/g;
const SENTENCE_END = /(\n|\. |。)$/;
/** From the best place for a cut to the worst. */
const JOINTS = ['\n', '. ', '。', ' '];

function cutAt(text: string, start: number): number {
  const stretch = text.slice(start, start + MAX_ROW_LETTERS);
  for (const joint of JOINTS) {
    const at = stretch.lastIndexOf(joint);
    if (at > MAX_ROW_LETTERS / 2) return start + at + joint.length;
  }
  return start + MAX_ROW_LETTERS - (/[\ud800-\udbff]$/.test(stretch) ? 1 : 0);
}

function cutText(text: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (text.length - start > MAX_ROW_LETTERS) pieces.push(text.slice(start, (start = cutAt(text, start))));
  return [...pieces, text.slice(start)];
}

/** Where a row ends, the line ends too. */
function cutLines(text: string): string[] {
  return cutText(text).map((piece) => piece.replace(/\n$/, ''));
}

/** Neighbours in groups that each weigh at most `limit`, unless one alone is heavier. */
function grouped<Item>(items: Item[], limit: number, weigh: (item: Item) => number): Item[][] {
  const groups: Item[][] = [];
  let weight = Infinity;
  for (const item of items) {
    weight += weigh(item);
    if (weight > limit) {
      groups.push([]);
      weight = weigh(item);
    }
    groups.at(-1)?.push(item);
  }
  return groups;
}

/** The spans as sentences, lines and pictures, between which a cut shows least. */
function sentencesOf(spans: Span[]): Span[][] {
  const sentences: Span[][] = [[]];
  for (const span of spans) {
    for (const text of span.picture ? [span.text] : (span.text.match(SENTENCE) ?? []).flatMap(cutText)) {
      sentences.at(-1)?.push({ ...span, text });
      if (span.picture || SENTENCE_END.test(text)) sentences.push([]);
    }
  }
  return sentences;
}

function weightOf(spans: Span[]): number {
  return spans.reduce((sum, { picture, text }) => sum + (picture ? PICTURE_LETTERS : text.length), 0);
}

function cutInline(content: Inline): Inline[] {
  if (content.source.length <= MAX_ROW_LETTERS) return [content];
  const pieces = sentencesOf(content.spans()).flatMap((spans) =>
    grouped(spans, MAX_ROW_LETTERS, (span) => weightOf([span])),
  );
  return grouped(pieces, MAX_ROW_LETTERS, weightOf).map((group) => inlineOf(joined(group.flat())));
}

function cutTable(table: Table): Table[] {
  const groups = grouped(table.rows, MAX_ROW_CELLS, (cells) =>
    cells.reduce((sum, { source }) => sum + Math.max(1, source.length / LETTERS_A_CELL), 0),
  );
  return groups.length > 1 ? groups.map((rows) => ({ ...table, rows })) : [table];
}

function cutBlock(block: Block): Block[] {
  switch (block.type) {
    case 'paragraph':
      return cutInline(block.content).map((content) => ({ ...block, content }));
    case 'code':
    case 'source':
      return cutLines(block.code).map((code) => ({ ...block, code }));
    case 'table':
      return cutTable(block);
    default:
      return [block];
  }
}

export function cutRows(rows: Row[]): Row[] {
  return rows.flatMap((row) =>
    cutBlock(row.block).map((block, index) =>
      index ? { ...row, block, frames: continued(row.frames), continues: true } : { ...row, block },
    ),
  );
}
