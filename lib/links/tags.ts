import { withoutFragment } from '~/lib/address/parse-url';
import { formatNumber } from '~/lib/text/format';
import type { LinkCheck, LinkItem } from '~/types/link';
import { addressParts, fileTypeOf } from './address';

const AUDITED_RELS = ['nofollow', 'sponsored', 'ugc'];
const SHOWN_LETTERS = 400;

/** Something about a link that an auditor would want to see at a glance. */
export interface LinkTag {
  label: string;
  tone: 'neutral' | 'primary' | 'success' | 'warning' | 'destructive';
}

export const OUTCOME_NAMES = { ok: 'OK', broken: 'Broken', unchecked: 'Could not check', redirected: 'Redirected' };
const OUTCOME_TONES = { ok: 'success', broken: 'destructive', unchecked: 'warning' } as const;

/** The most telling of a link's names. */
export function linkName({ text, displayText }: Pick<LinkItem, 'text' | 'displayText'>): string {
  return displayText ?? text;
}

/** The names that a link has beside `linkName`. */
export function otherNames(link: LinkItem): string[] {
  return link.texts.filter((text) => text !== linkName(link));
}

/** An unclosed link can hold a whole page of text. */
export function shownName(link: LinkItem): string {
  return linkName(link).slice(0, SHOWN_LETTERS) || 'no text';
}

export function outcomeTag({ outcome, status }: LinkCheck): LinkTag {
  const name = OUTCOME_NAMES[outcome];
  return { label: status === null ? name : `${name} · ${status}`, tone: OUTCOME_TONES[outcome] };
}

/** Where the check of a link ended, if that is somewhere else. */
export function redirectOf({ href, checkResult }: LinkItem): string | null {
  const finalUrl = checkResult?.finalUrl;
  return finalUrl && withoutFragment(finalUrl) !== withoutFragment(href) ? finalUrl : null;
}

export function tagsOf(link: LinkItem, pageUrl: string): LinkTag[] {
  const tags = link.checkResult ? [outcomeTag(link.checkResult)] : [];
  const add = (label: string, tone: LinkTag['tone'] = 'neutral'): void => void tags.push({ label, tone });
  const parts = addressParts(link);
  const fileType = fileTypeOf(link);

  if (redirectOf(link)) add('redirects');
  if (link.type !== 'web') add(link.type, 'primary');
  if (fileType) add(fileType, 'primary');
  if (parts?.scheme === 'http://' && pageUrl.startsWith('https:')) add('plain http', 'warning');
  // Its letters may imitate another site's.
  if (!link.internal && parts?.host.includes('xn--')) add('international host', 'warning');
  for (const word of AUDITED_RELS) if (link.rel?.split(' ').includes(word)) add(word);
  if (link.count > 1) add(`${formatNumber(link.count)} times`);
  return tags;
}
