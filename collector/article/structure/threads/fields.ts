// Recognises the short texts that give a post's author and date.
import { hasLetter } from '~/lib/text/letters';
import { collapseSpaces } from '~/lib/text/spaces';
import { classOf } from '../../../dom/attributes';
import { flatAncestors, flatParent } from '../../../dom/flat-tree';

export interface Field {
  node: Node;
  text: string;
  /** How sure it is. Of a post's candidates, the first with the highest score wins. */
  score: number;
}

export const LONGEST_FIELD = 70;
/** The score of a field that the markup declares as one. */
export const DECLARED = 4;
const LONGEST_NAME = 40;
const MOST_WRAPPERS = 3;

export const CLOCK = /\d[:h]\d\d|\d\.\d\d ?([ap]m|[A-Z]{3}|Uhr)|\d ?[AaPp]\.?[Mm]\b|\d[時时시]/;
const CALENDAR_DATE =
  /\d[/-]\d\d?[/-]\d|\d\d\. ?\d\d\. ?\d\d|20\d\d\. ?\d\d?\.|\d[月월] ?\d|(^|\D)\d\d?\D{1,17}(19|20)\d\d(?!\d)|^\d\d[.:]\d\d$/;
const TIME_AGO =
  /(^| )(vor|il y a|hace|há|před|acum|πριν|منذ|قبل|לפני) \S+ \S|\S (ago|fa|atrás|geleden|temu|sedan|siden|sitten|önce|lalu|trước|назад|тому|پیش|पहले)( |$)|\d ?\S{1,3} ?[前전]$|ที่แล้ว$|^\d\d?[hdwy]$/;
const DATE_NAME = /(^|[^a-z])(date|time|age|ago|when|ts)|[a-z](Date|Time)|timestamp|postdate/;
const OTHER_DATE_NAME = /profile|extras|stats|join|regist|edited|lastedit|modified/i;
const AUTHOR_NAME =
  /author|aut(o|eu)r|user|nick|display-?name|poster|sender|speaker|creator|member|(^|[^a-z])(fn|who|from)\b/i;
const NOT_AUTHOR_NAME = /rank|badge|role|flair|label|user-?title|status|count/i;
const AVATAR_NAME = /avatar|initials/i;
const PROFILE_ADDRESS = /(^|[/?&_-])(u|users?|members?|memberlist|profiles?|people|author)[/.?=]|\/[@~]/i;
const EDGE_SEPARATORS = /^[\s,:|·•»—–<[(-]+|[\s,:：|·•»—–>\](-]+$/g;

/** A node's tag and first class, without numbers. The same part of each post has the same signature. */
export function signatureOf(element: Element | null): string {
  return element ? `${element.localName}.${/[^\s\d]+/.exec(classOf(element))?.[0] ?? ''}` : '';
}

/** The elements around a text that hold little else, from the inside out. */
function wrappersOf(text: Text): Element[] {
  const wrappers: Element[] = [];
  for (let at = flatParent(text); at && wrappers.length < MOST_WRAPPERS; at = flatParent(at)) {
    if (at.childElementCount > 3 || collapseSpaces(at.textContent ?? '').length > LONGEST_FIELD) break;
    wrappers.push(at);
  }
  return wrappers;
}

export const textOf = (node: Node): string => collapseSpaces(node.textContent ?? '').replace(EDGE_SEPARATORS, '');

const nameOf = (element: Element): string =>
  `${classOf(element)} ${element.getAttribute('itemprop') ?? ''} ${element.getAttribute('data-testid') ?? ''}`;

const isTimeElement = (element: Element): boolean => element.localName === 'time' || element.hasAttribute('datetime');

/** The day and the time of day may each have an element of their own. */
const joinsDayAndClock = (element: Element): boolean =>
  /^([\d./-]{6,10},?|\S+,) \d\d?:\d\d( ?[AP]M)?$/i.test(textOf(element).replace('\u200e', '')) &&
  /date/i.test(nameOf(element));

export const endsSentence = (text: string): boolean => /([^\s.]{4}\.|[!?。！？])$/.test(text);

/** The whole of "3 days ago" or "vor 3 Tagen", where only the amount has an element of its own. */
function splitTimeAgo({ data, parentNode }: Text): string | undefined {
  if (!/^\D{0,12}\d+ \S+$/.test(data)) return undefined;
  const before = /(il y a|\S+) $/.exec(parentNode?.previousSibling?.nodeValue?.slice(-10) ?? '')?.[0] ?? '';
  const after = /^ [^\s.,]+/.exec(parentNode?.nextSibling?.nodeValue ?? '')?.[0] ?? '';
  return [data, before + data, data + after].find((phrase) => TIME_AGO.test(phrase));
}

export function dateAt(text: Text): Field | null {
  const shown = splitTimeAgo(text) ?? textOf(text);
  const hasClock = CLOCK.test(shown);
  const readsAsDate = (hasClock || CALENDAR_DATE.test(shown) || TIME_AGO.test(shown)) && !endsSentence(shown);
  const wrappers = wrappersOf(text);
  const time = wrappers.find(isTimeElement) ?? (readsAsDate ? wrappers.slice(1).find(joinsDayAndClock) : undefined);
  const named = wrappers.find((one) => DATE_NAME.test(nameOf(one)) && textOf(one) === shown);
  if (!shown || shown.length > LONGEST_FIELD || !(time || readsAsDate || (named && !endsSentence(shown)))) return null;
  const around = flatParent(wrappers.at(-1) ?? text);
  const isOtherDate =
    /^(regist|join)/i.test(shown) || [...wrappers, around].some((one) => one && OTHER_DATE_NAME.test(classOf(one)));
  const score = (time || (named && readsAsDate) ? DECLARED : readsAsDate ? 2 : 1) + Number(hasClock);
  // A `<time>` may hold a long and a short form of its date.
  const isWhole = CALENDAR_DATE.test(shown) && !CLOCK.test(time?.textContent ?? '');
  return { node: time ?? text, text: (time && !isWhole && textOf(time)) || shown, score: isOtherDate ? 0.5 : score };
}

export function authorAt(text: Text): Field | null {
  const name = textOf(text);
  if (name.length > LONGEST_NAME || !hasLetter(name) || /^\d+ |: |^[A-Z]$/.test(name)) return null;
  const wrappers = wrappersOf(text);
  const own = wrappers.filter((one) => textOf(one) === name);
  // A name may also stand bare, just before its date.
  const innermost = own[0] ?? (text.previousSibling ? undefined : wrappers[0]);
  const link = own.find(({ localName }) => localName === 'a');
  const classes = `${innermost && classOf(innermost)} ${link && classOf(link)}`;
  const areInitials = name.length < 4 && AVATAR_NAME.test(classes);
  if (!innermost || areInitials || NOT_AUTHOR_NAME.test(classes) || dateAt(text)) return null;
  const href = link?.getAttribute('href');
  const isDeclared = own.some((one) => one.localName === 'cite' || AUTHOR_NAME.test(nameOf(one)));
  if (!isDeclared && own.some(({ localName }) => localName === 'button')) return null;
  const score =
    isDeclared || PROFILE_ADDRESS.test(href ?? '')
      ? DECLARED
      : Number(!!href && !href.includes('#')) +
        Number(Number(getComputedStyle(innermost).fontWeight) >= 500) +
        (/name/i.test(nameOf(innermost)) ? 1.5 : Number(wrappers.some((one) => AUTHOR_NAME.test(nameOf(one)))));
  return { node: text, text: name, score };
}

/** A quick test, since it runs on every short text of every page. */
function mayBeField(text: Text, parent: Element, outer: Element | null): 'date' | 'author' | null {
  const names = `${nameOf(parent)} ${outer ? classOf(outer) : ''}`;
  const { data } = text;
  const mayBeDate =
    isTimeElement(parent) ||
    DATE_NAME.test(names) ||
    CLOCK.test(data) ||
    CALENDAR_DATE.test(data) ||
    TIME_AGO.test(data) ||
    splitTimeAgo(text);
  if (mayBeDate && dateAt(text)) return 'date';
  const mayBeAuthor = AUTHOR_NAME.test(names) || PROFILE_ADDRESS.test(parent.getAttribute('href') ?? '');
  return mayBeAuthor && data.trim().length <= LONGEST_NAME ? 'author' : null;
}

/** A post may show a field twice, for narrow and for wide screens. The two differ in the markup further out. */
function withHalves(fields: Text[]): Text[][] {
  const paths = new Map<string, Text[]>();
  for (const field of fields.length > 3 ? fields : []) {
    const path = flatAncestors(field).slice(2, 7).map(signatureOf).join();
    if (!paths.get(path)?.push(field)) paths.set(path, [field]);
  }
  const halves = [...paths.values()].filter(({ length }) => length > Math.max(1, 0.2 * fields.length));
  return halves.length > 1 ? [fields, ...halves] : [fields];
}

/** The page's dates and names, grouped by their markup. Each of a group may belong to one post. */
export function fieldGroups(texts: Text[]): Text[][] {
  const slots = new Map<string, Record<'date' | 'author' | 'all', Text[]>>();
  texts.forEach((text, index) => {
    const parent = text.data.trim().length <= LONGEST_FIELD && flatParent(text);
    if (!parent) return;
    const outer = flatParent(parent);
    const key = `${signatureOf(parent)} ${classOf(parent) ? outer?.localName : signatureOf(outer)}`;
    const slot = slots.get(key) ?? { date: [], author: [], all: [] };
    slots.set(key, slot);
    const kind = mayBeField(text, parent, outer);
    if (kind && (!index || slot[kind].at(-1) !== texts[index - 1])) slot[kind].push(text);
    slot.all.push(text);
  });
  // Where nearly all of a slot's texts are dates, the rest are dates in words that we don't know.
  // Names count only from the first known one, since a breadcrumb may share their markup.
  const widen = (some: Text[], all: Text[]): Text[] => (some.length > 0.6 * all.length ? all : some);
  return [...slots.values()]
    .filter(({ date, author }) => date.length || author.length)
    .flatMap(({ date, author, all }) => [widen(date, all), widen(author, all.slice(all.indexOf(author[0] as Text)))])
    .flatMap(withHalves)
    .filter(({ length }) => length);
}

export function bestField(candidates: (Field | null)[]): Field | null {
  return candidates.reduce((best, field) => (field && field.score > (best?.score ?? -1) ? field : best), null);
}
