// Replies under an opening post are marked up just as comments under a story are. The rest of the page tells them apart.
import { hintSet } from '../../features/hints';
import type { PageFeatures, Passage, Region } from '../../features/types';

const DISCUSSION_TYPE = /\b(DiscussionForumPosting|QAPage|SocialMediaPosting|LiveBlogPosting)\b/;
const STORY_TYPE = /["/](\w*Article|BlogPosting|Product|Recipe|VideoObject)("|\s|$)/;
const DISCUSSION_PLACE =
  /for[ou]m|\bforo|thread|topic|question|discuss|community|\b(bbs|chat|boards?)\b|\/(t|q|comments)\/|\b(issues?|pulls?|merge_requests|tickets?|bugs?|show_bug|browse|item)\b\W\D{0,12}\d/i;
const QUESTION_OR_TICKET = /[?？؟]|#\d+|\b[A-Z]{2,}-\d+/;
const RESPONSES = hintSet('comment', 'review');
/** Sizes of the prose before the first post. */
export const SHORTEST_OPENING = 25;
const LONGEST_USUAL_OPENING = 1500;
const ENOUGH_EVIDENCE = 2;

type DeclaredType = 'discussion' | 'story' | 'other';

export interface Setting {
  features: PageFeatures;
  headline: Passage | null;
  /** The passage with which the posts begin. */
  first: Passage;
  /** The sizes of the prose before the posts, and of the posts. */
  opening: number;
  posts: number;
  /** Whether one of the posts' authors is named above them too, as the one who asked. Unknown counts as true. */
  askerReplies?: boolean;
}

const declaredTypes = new WeakMap<PageFeatures, DeclaredType>();

function readDeclaredType(): DeclaredType {
  const declarations = document.querySelectorAll('script[type="application/ld+json"], [itemtype]');
  const types = Array.from(declarations, (one) => one.getAttribute('itemtype') ?? one.textContent).join(' ');
  return DISCUSSION_TYPE.test(types) ? 'discussion' : STORY_TYPE.test(types) ? 'story' : 'other';
}

const isInArticle = (region?: Region | null): boolean =>
  !!region && (region.tag === 'article' || isInArticle(region.parent));

/** Whether the posts are what a reader came for, and not comments or reviews under it. */
export function isDiscussion({ features, headline, first, opening, posts, askerReplies = true }: Setting): boolean {
  const type = declaredTypes.get(features) ?? readDeclaredType();
  declaredTypes.set(features, type);
  if (type === 'discussion') return true;
  const above = features.passages.slice(Math.max(0, first.index - 2), first.index);
  const areResponses = first.hints & RESPONSES || above.some(({ headings, cues }) => headings && cues.comment);
  const evidence: [holds: unknown, weight: number][] = [
    [opening < SHORTEST_OPENING, 3],
    [DISCUSSION_PLACE.test(`${features.head.url} ${features.page.name}`), 2],
    [QUESTION_OR_TICKET.test(`${headline?.block.text} ${features.head.title}`), 1],
    [opening < posts, 1],
    [askerReplies, 1],
    [areResponses && isInArticle(headline?.region), -1],
    [!areResponses && opening < posts / 2, 1],
    [opening > LONGEST_USUAL_OPENING, -1],
    [type === 'story', -2],
    // Only blogs ask each commenter for an address.
    [document.querySelector('textarea')?.form?.querySelector('[type="email"], [name="email"]'), -2],
  ];
  return evidence.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0) >= ENOUGH_EVIDENCE;
}
