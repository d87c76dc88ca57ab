// Some pages stand in front of content and have none of their own. All of them say little.
import { isHidden } from '../../dom/visibility';
import type { LiveNodes } from '../outline/types';
import { commonRegion } from '../survey';
import { hintSet } from '../survey/hints';
import type { Passage, Region, Survey } from '../survey/types';
import { AGREE, BOT_CHECK, COOKIES, MISSING, SIGN_IN } from './gate-words';

const CHALLENGE =
  '[class*="captcha" i], [id*="captcha" i], [class*="turnstile"], [id^="challenge-"], iframe[src*="captcha"]';
const AWAY = 'nav, header, footer, aside, dialog, #comments, #respond, .comments, [class*="sidebar"], [id*="sidebar"]';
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
  live: LiveNodes;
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

/** Whether an element that matches is shown in a part of the page, other than in its furniture. */
function shows(part: Element | undefined, selector: string): boolean {
  return Array.from(part?.querySelectorAll(selector) ?? []).some((element) => {
    for (let around: Element | null = element; around && around !== part; around = around.parentElement) {
      if (isHidden(around) || around.matches(AWAY)) return false;
    }
    return true;
  });
}

function isGate({ survey, live, headline, kept, body }: Chosen): boolean {
  const heading = headline?.block.text ?? survey.head.title;
  if (MISSING.test(heading)) return true;
  const text = [heading, ...kept.map(({ block }) => block.text)].join(' ');
  const isBrief = sizeOf(kept) < LONGEST_FORM;
  const holder = headline ? commonRegion(headline.region, body) : body;
  const isStory = ((holder.reading.hints | body.reading.hints | (kept[0]?.region.hints ?? 0)) & STORY_OR_WARE) !== 0;
  // A form may stand beside its explanation.
  const part = live.boxes[(isStory || holder.tag === 'main' ? holder : (holder.parent ?? holder)).index];
  const asksPassword = shows(part, 'input[type="password"]');
  if (isStory) return asksPassword && (isBrief || SIGN_IN.test(heading));
  if (asksPassword || BOT_CHECK.test(text) || (isBrief && shows(part, CHALLENGE))) return true;
  const asks = shows(part, 'input, button');
  return isBrief ? SIGN_IN.test(asks ? text : heading) : asks && SIGN_IN.test(heading);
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
