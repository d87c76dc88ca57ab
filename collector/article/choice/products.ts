// A price or a table of sizes reads like nothing else that is content, so the model is unsure of them.
import { hintSet } from '../features/hints';
import type { Passage } from '../features/types';

export const PRICE = /[$€£¥₹₽₩] ?\d|\d ?([$€£₽円元]|zł|kr|CHF|EUR|USD)/;
const ELSEWHERE = hintSet('related', 'review', 'comment', 'navigation', 'footer', 'sidebar', 'overlay', 'advert');
const LONGEST_PRICE = 50;
/** How many passages may part the price from the headline, or the details from the text before them. */
const REACH = 5;

/** Keeps the price under a product's name, and the tables of details that follow its description. */
export function addProductFacts(passages: Passage[], headline: Passage, kept: Set<Passage>): void {
  const start = passages.findIndex(({ index }) => index > headline.index);
  const isOwn = ({ hints, linkShare, block }: Passage): boolean =>
    !(hints & ~headline.hints & ELSEWHERE) && linkShare < 0.3 && !block.control;
  const price = passages
    .slice(start, start + REACH)
    .find((passage) => passage.size < LONGEST_PRICE && isOwn(passage) && PRICE.test(passage.block.text));
  if (!price) return;
  kept.add(price);
  let sinceKept = 0;
  for (const passage of passages.slice(start)) {
    const isDetails = passage.block.kind === 'table' || passage.block.kind === 'list';
    if (isDetails && sinceKept < REACH && isOwn(passage)) kept.add(passage);
    sinceKept = kept.has(passage) ? 0 : sinceKept + 1;
  }
}
