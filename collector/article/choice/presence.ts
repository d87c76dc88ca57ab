// Some pages stand in front of content and have none of their own. All of them say little.
import { commonRegion } from '../survey';
import { hintSet } from '../survey/hints';
import type { Passage, Region, Survey } from '../survey/types';
import { AGREE, BOT_CHECK, COOKIES, MISSING, SIGN_IN } from './gate-words';

const CHALLENGE_NAME = /captcha|challenge-|turnstile/i;
const AWAY = hintSet('navigation', 'header', 'footer', 'sidebar', 'comment', 'signup', 'overlay');
const FURNITURE = hintSet('footer', 'navigation', 'consent');
const CONSENT = hintSet('consent');
const STORY_OR_WARE = hintSet('article', 'product', 'thread');

/** Sizes of kept text: the least for any article, and the most that each kind of gate has. */
const LEAST_TEXT = 25;
const LONGEST_FORM = 300;
const LONGEST_GATE = 700;
const LONGEST_CONSENT = 2500;

/** Links with this many pictures are a grid of wares or stories, and no bare menu. */
const LEAST_CARDS = 6;

interface Chosen {
  survey: Survey;
  headline: Passage | null;
  kept: Passage[];
  /** The innermost region that holds what is kept. */
  body: Region;
}

const sizeOf = (passages: Passage[]): number => passages.reduce((sum, { size }) => sum + size, 0);

function isConsentWall({ survey, kept }: Chosen): boolean {
  const about = kept.filter(({ block, hints }) => hints & CONSENT || COOKIES.test(block.text));
  if (sizeOf(about) < sizeOf(kept) / 3) return false;
  return survey.passages
    .slice(kept[0]?.index, (kept[kept.length - 1]?.index ?? 0) + 6)
    .some(
      ({ block, size }) => block.control + block.linked > block.characters / 2 && size < 150 && AGREE.test(block.text),
    );
}

function isGate({ survey, headline, kept, body }: Chosen): boolean {
  const heading = headline?.block.text ?? survey.head.title;
  if (MISSING.test(heading)) return true;
  const text = [heading, ...kept.map(({ block }) => block.text)].join(' ');
  const isBrief = sizeOf(kept) < LONGEST_FORM;
  const holder = headline ? commonRegion(headline.region, body) : body;
  const part = holder.fields || holder.tag === 'article' ? holder : (holder.wider ?? holder);
  const fields = survey.media.filter(({ kind, region, next }) => {
    const isNear = next >= part.first && next <= part.end && !(region.hints & ~part.hints & AWAY);
    return isNear && (kind === 'field' || kind === 'password');
  });
  const asksPassword = fields.some(({ kind }) => kind === 'password');
  const isStory =
    part.tag === 'article' || kept.some(({ region }) => (region.hints | body.reading.hints) & STORY_OR_WARE);
  if (isStory) return asksPassword && (isBrief || SIGN_IN.test(heading));
  if (asksPassword || BOT_CHECK.test(text)) return true;
  if (!isBrief) return fields.length > 0 && SIGN_IN.test(heading);
  if (survey.regions.some(({ name, hints }) => !(hints & AWAY) && CHALLENGE_NAME.test(name))) return true;
  const hasControls =
    fields.length > 0 || survey.passages.slice(part.first, part.end).some(({ block }) => block.control);
  return SIGN_IN.test(hasControls ? text : heading);
}

/** Whether what was chosen is main content, and not a menu, a sign-in form, a bot check or a consent wall. */
export function isMainContent(chosen: Chosen): boolean {
  const { kept, body } = chosen;
  const size = sizeOf(kept);
  if (size > LONGEST_CONSENT) return true;
  const isLong = size > LONGEST_GATE;
  const running = kept.filter(({ headings, block, hints }) => {
    return !headings && block.control < block.characters && (isLong || !(hints & FURNITURE));
  });
  const isGrid = kept.length >= LEAST_CARDS && body.pictures >= LEAST_CARDS;
  if (!isGrid && running.reduce((sum, passage) => sum + passage.size - passage.linked, 0) < LEAST_TEXT) return false;
  return !isConsentWall(chosen) && (isLong || !isGate(chosen));
}
