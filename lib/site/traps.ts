// Calendars and filters make addresses without end. No address proves a trap, so a likely one is only taken later.
import { str as crc32 } from 'crc-32';
import type { Extraction } from '~/types/extraction';

const DATED =
  /(^|[/=_-])([12]\d{3}[-/_.](0?[1-9]|1[0-2]|w\d\d?)([-/_.][0-3]?\d)?|(19|20)\d\d(0[1-9]|1[0-2])([0-3]\d)?)(\/|\.\w+)?($|[?&#])|(^|[/?&=_-])([ck]alend[ae]r\w*|calendrier|cal|agenda|year|month|week|day|date)[/=?.].*\d/i;
const FILTERED =
  /[/?&;](filters?|facets?|sort(_?by)?|order(_?by)?|colou?r|size|brand|price|search)([/=_[%-]).|[?&](q|s|f|view|limit|per_?page|do|action|rev|oldid|diff|replytocom|share|print\w*)[=[%]|\?[^&]*&[^&]*&/i;
/** A relative link on a page that the server gives for any path. */
const LOOPING = /(^|\/)([^/?]+\/)([^?]*\/)?\2([^?]*\/)?\2|(^|\/)([^/?]+\/[^/?]+\/)\6/;
const DEEP_PATH_SEGMENTS = 4;
const LONGEST_USUAL_ADDRESS = 300;
const WEIGHTS = { trap: 100, afterRepeat: 10, parameter: 2, series: 1 };

const FINGERPRINTED_LENGTH = 10_000;
const CALENDAR_WORD =
  /^([0-3]?\d(st|nd|rd|th)?|(1[89]|2\d)\d\d|(jan|febr?)(uary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|(sept?|nov|dec)(ember)?|oct(ober)?|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)$/;

export interface AddressTraits {
  /** Addresses that one generator may have made. The more a family has, the later each new one is taken. */
  family: string;
  isTrapLike: boolean;
  /** Its path and parameters, without their numbers and values. */
  shape: string;
  parameters: number;
  depth: number;
}

/** `path` is what follows the site's folder in an address. */
export function traitsOf(path: string): AddressTraits {
  const [pathname = '', query] = path.split('?', 2);
  const segments = pathname.replace(/\d+/g, '0').split('/').filter(Boolean);
  const isLooping = path.length > LONGEST_USUAL_ADDRESS || LOOPING.test(path);
  const trap = isLooping ? 'looping' : DATED.test(path) ? 'dated' : FILTERED.test(`/${path}`) && 'filtered';
  return {
    family: `${trap || (query ? 'query' : 'plain')} ${segments[0] ?? ''}`,
    isTrapLike: Boolean(trap),
    shape: `${segments.join('/')}?${query?.replace(/=[^&]*/g, '') ?? ''}`,
    parameters: query?.split('&').length ?? 0,
    depth: segments.length,
  };
}

/** How far each further address of this kind is put back. 0 for an ordinary link. */
export function weightOf(link: AddressTraits, from: AddressTraits & { isRepeat: boolean }): number {
  const isSeries = link.shape === from.shape || (link.depth >= DEEP_PATH_SEGMENTS && link.depth > from.depth);
  const usual = link.parameters * WEIGHTS.parameter || (isSeries ? WEIGHTS.series : 0);
  const weight = link.isTrapLike ? WEIGHTS.trap : usual;
  return from.isRepeat && link.family === from.family ? Math.max(1, weight) * WEIGHTS.afterRepeat : weight;
}

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** The same for pages that differ only in dates, in their order, or in words of their own addresses. */
export function fingerprintOf({ articleText, finalUrl, images }: Extraction): number {
  const own = new Set(wordsOf(unescape(finalUrl)));
  const text = `${articleText.slice(0, FINGERPRINTED_LENGTH)} ${articleText.slice(-FINGERPRINTED_LENGTH)}`;
  const words = [...new Set(wordsOf(text))].filter((word) => !own.has(word) && !CALENDAR_WORD.test(word));
  const pictures = images.filter(({ inArticle, src }) => inArticle && src.startsWith('http')).map(({ src }) => src);
  return crc32([...words, ...pictures].sort().join(' '));
}
