// Cuts source text into blocks of a few screen lines, so that a list can draw only those in view.
import { cutPoint } from './cut-point';

const LINES_PER_BLOCK = 12;

export interface CodeBlock {
  start: number;
  end: number;
}

/** Calls `take` with each screen line's start and end, and where the next one starts. */
function forEachLine(code: string, columns: number, take: (start: number, end: number, next: number) => void): void {
  let lineBreak = -1;
  for (let start = 0; start < code.length;) {
    // Looked for once per source line, which keeps a file of one long line linear.
    if (lineBreak < start) lineBreak = code.indexOf('\n', start);
    if (lineBreak < 0) lineBreak = code.length;
    const end = cutPoint(code, Math.min(lineBreak, start + columns));
    const next = end === lineBreak ? end + 1 : end;
    take(start, end, next);
    start = next;
  }
}

export function cutIntoBlocks(code: string, columns: number): CodeBlock[] {
  const blocks: CodeBlock[] = [];
  let block: CodeBlock = { start: 0, end: 0 };
  let lines = 0;
  forEachLine(code, columns, (start, _end, next) => {
    if (lines++ % LINES_PER_BLOCK === 0) blocks.push((block = { start, end: next }));
    block.end = next;
  });
  return blocks;
}

/** A block's text with its long lines broken. Tabs show as one space, since phones draw them at any width. */
export function blockAt(code: string, { start, end }: CodeBlock, columns: number): string {
  const text = code.slice(start, end);
  const lines: string[] = [];
  // An empty last line would otherwise have no height.
  forEachLine(text, columns, (from, to) => lines.push(text.slice(from, to).replace(/[\t\r]/g, ' ') || ' '));
  return lines.join('\n');
}
