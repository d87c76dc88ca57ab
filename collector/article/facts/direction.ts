import type { Article } from '~/types/article';
import type { Passage } from '../features/types';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const LEFT_TO_RIGHT = /[A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]/g;
const SAMPLE_BLOCKS = 40;

/** Goes by the letters, since pages often state no direction, or only that of their menus. */
export function findDirection(passages: Passage[], root: Element): Article['direction'] {
  const prose = passages.slice(0, SAMPLE_BLOCKS).filter(({ block }) => block.kind !== 'code');
  const sample = prose.map(({ block }) => block.text.slice(0, 200)).join('');
  const rightToLeft = sample.match(RIGHT_TO_LEFT)?.length;
  if (!rightToLeft) return 'ltr';
  const share = rightToLeft / (rightToLeft + (sample.match(LEFT_TO_RIGHT)?.length ?? 0));
  return share > (getComputedStyle(root).direction === 'rtl' ? 0.2 : 0.5) ? 'rtl' : 'ltr';
}
