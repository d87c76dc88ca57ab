import { holds } from '.';
import { hintSet } from './hints';
import type { Passage, PageFeatures } from './types';

const POST = hintSet('comment', 'thread');
const FORUM_WORDS = /forum|thread|topic|question|discuss|community|\/t\//i;
const LEAST_PROSE = 25;

/** Whether the address or the body's classes speak of a forum. */
export function isForum({ head, page }: PageFeatures): boolean {
  return FORUM_WORDS.test(head.url + page.name);
}

/** The first prose under the headline, if it is a post like those that follow it, and so no story with comments. */
export function openingPost({ passages }: PageFeatures, headline: Passage): Passage | null {
  const opening = passages.find(
    ({ index, prose, headings }) => index > headline.index && !headings && prose > LEAST_PROSE,
  );
  let isPost = false;
  for (let around = opening?.region; around && !holds(around, headline); around = around.parent ?? undefined) {
    isPost ||= (around.naming.hints & POST) !== 0n;
    if (isPost && around.blocks > 1 && around.alike.members > 1) return opening ?? null;
  }
  return null;
}
