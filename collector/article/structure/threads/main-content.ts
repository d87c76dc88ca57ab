// Whether a series of posts is what the page is for. Teasers, comments and dated lists repeat in the same way.
import { flatAncestors } from '../../../dom/flat-tree';
import { hintSet } from '../../features/hints';
import type { Passage, Region } from '../../features/types';
import type { Draft } from '../draft';
import { isDiscussion, SHORTEST_OPENING } from './evidence';
import { CLOCK, DECLARED, endsSentence, LONGEST_FIELD } from './fields';
import type { FoundPost } from './posts';
import { findSeries, isMostly, lengthOf, type Series } from './series';
import type { TextIndex } from './text-index';

const ELSEWHERE = hintSet('navigation', 'footer', 'sidebar', 'related', 'consent', 'overlay', 'signup', 'advert');
const REPLY = hintSet('comment', 'thread');
/** How many passages above the headline the opening post's byline may stand. */
export const BYLINE_REACH = 3;
const SHORTEST_STORY = 800;

const proseOf = (passages: Passage[]): number =>
  passages.reduce((sum, { prose, headings }) => sum + (headings ? 0 : prose), 0);

/** The text between the headline and the posts: an opening post that looks unlike them, or a story. */
export function openingOf({ features, headline, chosen }: Draft, first: Passage): Passage[] {
  const isProse = ({ prose, hints }: Passage): boolean =>
    !!headline && prose > SHORTEST_OPENING && !(hints & ~headline.hints & ELSEWHERE);
  const before = features.passages.slice(headline ? headline.index + 1 : 0, first.index);
  const kept = before.filter((passage) => chosen.has(passage));
  return proseOf(kept) > SHORTEST_OPENING ? kept : before.filter(isProse);
}

/** Most pages are one long text in one container, and need no search for posts. */
export function isPlainStory({ features, headline, chosen }: Draft): boolean {
  const byContainer = new Map<Region | null, number>();
  for (const { region, prose } of chosen) byContainer.set(region.wider, (byContainer.get(region.wider) ?? 0) + prose);
  const opening = [...byContainer.values()].reduce((most, prose) => Math.max(most, prose), 0);
  const first = [...chosen].at(-1);
  if (!first || opening < Math.max(SHORTEST_STORY, 0.8 * proseOf([...chosen]))) return false;
  // Posts without wrappers share a container too, but many of its lines then tell a time.
  const timed = features.passages.filter(
    ({ region, block }) => byContainer.get(region.wider) === opening && CLOCK.test(block.text.slice(0, LONGEST_FIELD)),
  );
  return timed.length < 3 && !isDiscussion({ features, headline, first, opening, posts: opening });
}

/** A quick test on the fields alone, which most pages' teasers, menus and comments fail. */
export function mayBeMainContent(draft: Draft, fields: Text[]): boolean {
  const { features, headline, chosen } = draft;
  const [first, last] = [draft.passageOf(fields[0]), draft.passageOf(fields.at(-1))];
  if (!first || !last || (headline && last.index < headline.index)) return false;
  const span = features.passages.slice(first.index, last.index + 1);
  const isBegun = span.some((passage) => chosen.has(passage));
  if (isBegun || first.hints & last.hints & ~(headline?.hints ?? 0n) & ELSEWHERE) return isBegun;
  const opening = proseOf(openingOf(draft, first));
  return isDiscussion({ features, headline, first, opening, posts: Infinity });
}

/** Whether the posts are lines of a list, a table or quotations, which already hold each label with its text. */
function areUnits(draft: Draft, { posts, hasAuthors }: Series, opening: number): boolean {
  const isPost = ({ author, date, body }: FoundPost): unknown =>
    date &&
    (author?.score === DECLARED ||
      (opening < SHORTEST_OPENING && author?.score && endsSentence(body.at(-1)?.textContent?.trim() ?? '')));
  return isMostly(posts, (post) => {
    const passage = draft.passageOf((post.date ?? post.author)?.node);
    const kind = passage?.block.kind;
    if (!hasAuthors) return kind !== 'text' || passage === draft.passageOf(post.body[0]);
    return kind === 'quote' || kind === 'figure' || (kind === 'table' && !isPost(post));
  });
}

/** Without dates, only a name that comes again tells a conversation from a list of people or products. */
function isConversation({ posts }: Series): boolean {
  const names = new Set(posts.map(({ author }) => author?.text));
  const isPerson = ({ author }: FoundPost): unknown =>
    author && (author.node.parentElement?.closest('a[href]') ?? (author.score === DECLARED && names.size > 1));
  return names.size < posts.length && isMostly(posts, isPerson);
}

export function isMainContent(draft: Draft, series: Series): boolean {
  const { features, headline, chosen } = draft;
  const { posts, first, last, written, hasAuthors } = series;
  const size = lengthOf(written);
  const opening = proseOf(openingOf(draft, first));
  // Text that the model chose and the posts don't explain: between them, after them or outside their bodies.
  const inBodies = new Set(written.map((text) => draft.passageOf(text)));
  const rest = [...chosen].filter((passage) => passage.index > first.index && !inBodies.has(passage));
  const between = rest.filter(({ index }) => index < last.index);
  if (proseOf(rest) + proseOf(between) > size || areUnits(draft, series, opening)) return false;

  const isDated = isMostly(posts, ({ date }) => date);
  const sizeChosen = lengthOf(written.filter((text) => draft.isChosen(text)));
  if (!hasAuthors) {
    const isLive = isMostly(
      posts,
      ({ date }) => date && (CLOCK.test(date.text) || (date.score > 1 && !/\d{4}/.test(date.text))),
    );
    // The sections of a changelog need no help, unless their dates were dropped.
    if (!isLive && posts.every(({ date }) => !date || draft.isChosen(date.node))) return false;
    return isDated && posts.length > 2 && size > opening && sizeChosen > size * (isLive ? 0.3 : 0.9);
  }
  if (isDated && sizeChosen > Math.max(size / 2, opening)) return true;
  const above = features.passages
    .slice(Math.max(0, (headline?.index ?? 0) - BYLINE_REACH), first.index)
    .map(({ block }) => block.text)
    .join();
  const askerReplies = posts.some(({ author }) => !!author && author.text.length > 2 && above.includes(author.text));
  return (
    (isDated || isConversation(series)) &&
    isDiscussion({ features, headline, first, opening, posts: size, askerReplies })
  );
}

export function mayBeLoneReply(draft: Draft, field: Text | undefined): boolean {
  const { headline } = draft;
  const passage = draft.passageOf(field);
  return (
    !!headline &&
    !!passage &&
    !!(passage.hints & ~headline.hints & REPLY) &&
    proseOf(openingOf(draft, passage)) > SHORTEST_OPENING
  );
}

/** A single reply repeats nothing, so its markup must declare it. Its box is the first that holds more than a byline. */
export function findLoneReply(draft: Draft, fields: Text[], index: TextIndex): Series | undefined {
  const { features, headline } = draft;
  const holdsBody = (box: Element): boolean =>
    index.textsIn(box).some(({ data }) => endsSentence(data.trim()) || data.trim().length > LONGEST_FIELD);
  const boxes = fields.flatMap((field) => flatAncestors(field).find(holdsBody) ?? []);
  const limits = new Set(boxes.flatMap(flatAncestors));
  return findSeries(
    draft,
    fields.map((field) => [field]),
    index,
    limits,
    ({ posts: [post], first, written }) => {
      const opening = proseOf(openingOf(draft, first));
      const isReply = post?.author?.score === DECLARED && !!post.date && opening > SHORTEST_OPENING;
      return (
        isReply && isDiscussion({ features, headline, first, opening, posts: lengthOf(written), askerReplies: false })
      );
    },
  );
}
