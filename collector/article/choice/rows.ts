// Ingredients, specifications and the like are often rows of `div`s. As a list, they are kept whole.
import type { Passage, Peers, Region } from '../features/types';

const LEAST_ROWS = 3;
const MOST_CELLS = 4;
const MOST_LINKED = 0.8;
const LONGEST_ROW = 100;

/** The short look-alike rows, alone in their container, of which a passage is a part. */
function rowsOf({ region }: Passage): Peers | undefined {
  for (let row: Region = region; row.parent && row.blocks <= MOST_CELLS; row = row.parent) {
    const { members, blocks, size, headings, pictures } = row.alike;
    const isAlone = row.parent.blocks <= blocks + 1;
    if (members >= LEAST_ROWS && isAlone && size < LONGEST_ROW * members && !headings && !pictures) return row.alike;
  }
  return undefined;
}

/** Keeps the rows of which a part is kept, and those under a kept heading that are more than links. */
export function completeRows(passages: Passage[], kept: Set<Passage>): void {
  const begun = new Set(Array.from(kept, rowsOf));
  passages.forEach((passage, at) => {
    const next = passage.headings && kept.has(passage) && passages[at + 1];
    const rows = next && rowsOf(next);
    if (rows && rows.linked < MOST_LINKED * rows.size) begun.add(rows);
  });
  begun.delete(undefined);
  if (!begun.size) return;
  for (const passage of passages) if (!passage.block.control && begun.has(rowsOf(passage))) kept.add(passage);
}
