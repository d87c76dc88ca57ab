// Some pages stand in front of content and have none of their own. All of them say little.
import { isHidden } from '../../dom/visibility';
import type { LiveNodes } from '../outline/types';
import { commonRegion } from '../survey';
import { hintSet } from '../survey/hints';
import type { Passage, Region, Survey } from '../survey/types';
import { AGREE, BOT_CHECK, COOKIES, MISSING, SIGN_IN } from './gate-words';

const CHALLENGE =
  '[class*="captcha" i], [id*="captcha" i], [class*="turnstile"], [id^="challenge-"], iframe[src*="captcha"], form[action*="captcha"]';
const ACTIONS = 'a, button, label, [role="button"], input[type="submit"], input[type="button"]';
const NAME_FIELD =
  'input[type="email"], input[autocomplete~="username"], input[name*="user" i], input[name*="login" i]';
const AWAY = 'nav, header, footer, aside, dialog, #comments, #respond, .comments, [class*="sidebar"], [id*="sidebar"]';
const CONSENT = hintSet('consent');
const STORY_OR_WARE = hintSet('article', 'product', 'thread');

/** The most text that is kept of a bare form, and of any other gate unless it explains itself at length. */
const LONGEST_FORM = 300;
export const LONGEST_GATE = 700;
const LONGEST_LABEL = 50;
/** A longer one, such as "How to reset your password", heads a text about signing in. */
const LONGEST_SIGN_IN_HEADING = 25;

export interface Chosen {
  survey: Survey;
  live: LiveNodes;
  headline: Passage | null;
  kept: Passage[];
  /** The innermost region that holds what is kept. */
  body: Region;
}

export const sizeOf = (passages: Passage[]): number => passages.reduce((sum, { size }) => sum + size, 0);

/** The elements that match and are shown in a part of the page, other than in its furniture. */
function shownIn(part: Element | undefined, selector: string): Element[] {
  return Array.from(part?.querySelectorAll(selector) ?? []).filter((element) => {
    for (let around: Element | null = element; around && around !== part; around = around.parentElement) {
      if (isHidden(around) || around.matches(AWAY)) return false;
    }
    return true;
  });
}

/** Whether a part of the page has a button or a link whose label matches. */
function offers(part: Element | undefined, label: RegExp): boolean {
  return shownIn(part, ACTIONS).some((action) => {
    const text = action.textContent?.trim() || action.getAttribute('value') || '';
    const standsAlone = action.localName !== 'a' || !action.previousSibling?.nodeValue?.trim();
    return standsAlone && text.length < LONGEST_LABEL && label.test(text);
  });
}

/** Whether what was chosen is a consent wall, a sign-in form, a bot check or a "not found" page. */
export function isGate({ survey, live, headline, kept, body }: Chosen): boolean {
  const size = sizeOf(kept);
  const heading = headline?.block.text ?? survey.head.title;
  const holder = headline ? commonRegion(headline.region, body) : body;
  const isStory = ((holder.reading.hints | body.reading.hints | (kept[0]?.region.hints ?? 0)) & STORY_OR_WARE) !== 0;
  const own = live.boxes[holder.index];
  // A form may stand beside its explanation.
  const part = isStory || holder.tag === 'main' ? own : live.boxes[(holder.parent ?? holder).index];
  const shows = (selector: string, within = part): boolean => shownIn(within, selector).length > 0;

  const aboutCookies = kept.filter(({ block, hints }) => hints & CONSENT || COOKIES.test(block.text));
  if (sizeOf(aboutCookies) >= size / 3 && holder.tag !== 'article' && offers(part, AGREE)) return true;
  const isSignIn = heading.length < LONGEST_SIGN_IN_HEADING && SIGN_IN.test(heading);
  const asksPassword = shows('input[type="password"]');
  if (asksPassword && isSignIn) return true;
  // A long bot check is all that its page shows. A manual's page about one has menus.
  if (size > LONGEST_GATE) return !isStory && survey.page.size < 1.3 * size && BOT_CHECK.test(heading);
  if (MISSING.test(heading)) return true;
  if (isStory) return asksPassword && size < LONGEST_FORM;

  const text = [heading, ...kept.map(({ block }) => block.text)].join(' ');
  if (asksPassword || BOT_CHECK.test(text)) return true;
  if (size >= LONGEST_FORM) return isSignIn && shows('input, button');
  if (isSignIn || shows(CHALLENGE) || offers(part, BOT_CHECK) || (shows('input') && SIGN_IN.test(text))) return true;
  return !!holder.parent && !shows('textarea', own) && (shows(NAME_FIELD, own) || offers(own, SIGN_IN));
}
