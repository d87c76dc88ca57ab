// Some pages stand in front of content and have none of their own. All of them say little.
import type { Wall } from '~/types/wall';
import { isHidden } from '../../dom/visibility';
import type { LiveNodes } from '../outline/types';
import { commonRegion } from '../features';
import { hintSet } from '../features/hints';
import type { Passage, Region, PageFeatures } from '../features/types';
import { AGREE, BOT_CHECK, COOKIES, MISSING, SIGN_IN } from './wall-words';

const CHALLENGE =
  '[class*="captcha" i], [id*="captcha" i], [class*="turnstile"], [id^="challenge-"], iframe[src*="captcha"], form[action*="captcha"]';
const ACTIONS = 'a, button, label, [role="button"], input[type="submit"], input[type="button"]';
const NAME_FIELD =
  'input[type="email"], input[autocomplete~="username"], input[name*="user" i], input[name*="login" i]';
const AWAY = 'nav, header, footer, aside, dialog, #comments, #respond, .comments, [class*="sidebar"], [id*="sidebar"]';
const CONSENT = hintSet('consent');
const STORY_OR_PRODUCT = hintSet('article', 'product', 'thread');

/** The most text that is kept of a bare form, and of any other wall unless it explains itself at length. */
const LONGEST_FORM = 300;
export const LONGEST_WALL = 700;
export const SURELY_CONTENT = 2500;
const LONGEST_LABEL = 50;
/** A longer one, such as "How to reset your password", heads a text about signing in. */
const LONGEST_SIGN_IN_HEADING = 25;

export interface Chosen {
  features: PageFeatures;
  live: LiveNodes;
  headline: Passage | null;
  kept: Passage[];
  /** The innermost region that holds what is kept. */
  body: Region;
}

export const sizeOf = (passages: Passage[]): number => passages.reduce((sum, { size }) => sum + size, 0);

/** The elements that match and are shown in a part of the page, other than in its menus, sidebars and comments. */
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

/** What stands in place of the content, if anything does: a wall, or the notice of a missing page. */
export function findWall({ features, live, headline, kept, body }: Chosen): Wall | 'missing' | null {
  const size = sizeOf(kept);
  if (size > SURELY_CONTENT) return null;
  const heading = headline?.block.text ?? features.head.title;
  const holder = headline ? commonRegion(headline.region, body) : body;
  const isStory = ((holder.naming.hints | body.naming.hints | (kept[0]?.region.hints ?? 0n)) & STORY_OR_PRODUCT) !== 0n;
  const own = live.boxes[holder.index];
  // A form may stand beside its explanation.
  const part = isStory || holder.tag === 'main' ? own : live.boxes[(holder.parent ?? holder).index];
  const shows = (selector: string, within = part): boolean => shownIn(within, selector).length > 0;

  const aboutCookies = kept.filter(({ block, hints }) => hints & CONSENT || COOKIES.test(block.text));
  const isAboutCookies = aboutCookies.length > 0 && sizeOf(aboutCookies) >= size / 3;
  if (isAboutCookies && holder.tag !== 'article' && offers(part, AGREE)) return 'consent';
  const isSignIn = heading.length < LONGEST_SIGN_IN_HEADING && SIGN_IN.test(heading);
  const asksPassword = shows('input[type="password"]');
  if (asksPassword && isSignIn) return 'sign-in';
  if (size > LONGEST_WALL) {
    // A long bot check is all that its page shows. A manual's page about one has menus.
    return !isStory && features.page.size < 1.3 * size && BOT_CHECK.test(heading) ? 'bot-check' : null;
  }
  if (MISSING.test(heading)) return 'missing';
  if (isStory) return asksPassword && size < LONGEST_FORM ? 'sign-in' : null;

  const text = [heading, ...kept.map(({ block }) => block.text)].join(' ');
  if (asksPassword) return 'sign-in';
  if (BOT_CHECK.test(text)) return 'bot-check';
  if (size >= LONGEST_FORM) return isSignIn && shows('input, button') ? 'sign-in' : null;
  if (isSignIn) return 'sign-in';
  if (shows(CHALLENGE) || offers(part, BOT_CHECK)) return 'bot-check';
  if (!!holder.parent && !shows('textarea', own) && shows(NAME_FIELD, own)) return 'sign-in';
  // A bare menu may have "Log in" among its links.
  if (kept.every(({ linkShare, headings }) => headings || linkShare > 0.9)) return null;
  const linksToSignIn = !!holder.parent && !shows('textarea', own) && offers(own, SIGN_IN);
  return linksToSignIn || (shows('input') && SIGN_IN.test(text)) ? 'sign-in' : null;
}

/** The wall of a page that has no text, known by its widget alone. */
export function findTextlessWall(body: Element): Wall | null {
  if (shownIn(body, 'input[type="password"]').length) return 'sign-in';
  return shownIn(body, CHALLENGE).length ? 'bot-check' : null;
}
