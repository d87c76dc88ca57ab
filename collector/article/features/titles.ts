// The titles that a page states in its head.
import type { Head } from '../outline/types';
import { overlap, wordsOf } from './text';

const SEPARATOR = /\s+(?:[-–—|»«›·•/\\~>]|::?|--|\/\/)\s+|\s*[|｜]\s*/;
/** Wikis write "page [Site]". */
const BRACKETED_END = / \[([^[\]]+)\]$/;
export const LONGEST_HEADLINE = 300;

export interface StatedTitle {
  words: Set<string>;
  weight: number;
}

const squeeze = (text: string): string => wordsOf(text).join('');

/** Tells whether a text is only the name of the site. */
export function siteNameTest({ siteName, url }: Head): (text: string) => boolean {
  const labels = new URL(url).hostname
    .replace(/^www\./, '')
    .split('.')
    .map(squeeze);
  const names = new Set([squeeze(siteName), labels.join(''), ...labels.slice(0, -1)]);
  return (text) => squeeze(text) !== '' && names.has(squeeze(text));
}

/** A title less a first or last part that names the site. */
export function withoutSite(title: string, isSiteName: (text: string) => boolean): string {
  const parts = title.split(new RegExp(`(${SEPARATOR.source})`));
  if (parts.length < 3) return title;
  if (isSiteName(parts[parts.length - 1] ?? '')) return parts.slice(0, -2).join('');
  return isSiteName(parts[0] ?? '') ? parts.slice(2).join('') : title;
}

/** The document's title, without the site's name. Its title for sharing often leaves out the section's name as well. */
export function documentTitle(head: Head): string {
  const isSiteName = siteNameTest(head);
  const social = head.socialTitles.find((title) => head.title.includes(title) && !isSiteName(title));
  const title = social ?? head.title;
  const rest = withoutSite(title, isSiteName);
  // "Shop Acme" and "Acme UK" name the site too, where a title ends in them.
  const [, start, last = ''] = /^(.+) \| ([^|]+)$/.exec(rest) ?? [];
  const words = last.split(' ');
  return start && rest === title && words.length <= 3 && words.some(isSiteName) ? start : rest;
}

/** The titles that the page states, whole and in parts, each weighted by how much of its title it is. */
export function statedTitles(head: Head): StatedTitle[] {
  const isSiteName = siteNameTest(head);
  const titles = new Set([head.title, ...head.socialTitles].map((title) => title.slice(0, LONGEST_HEADLINE)));
  return [...titles].flatMap((title) => {
    const parts = title
      .replace(BRACKETED_END, ' | $1')
      .split(SEPARATOR)
      .filter((part) => !isSiteName(part));
    const longest = Math.max(...parts.map(({ length }) => length));
    const choices = parts.map((part, index) => ({ text: part, weight: part.length === longest || !index ? 1 : 0.6 }));
    if (parts.length > 1) choices.push({ text: parts.join(' '), weight: 1 });
    if (parts.length > 2) choices.push({ text: parts.slice(0, -1).join(' '), weight: 1 });
    return choices.map(({ text, weight }) => ({ words: new Set(wordsOf(text)), weight }));
  });
}

/** Whether a text has just the words of one of the titles. */
export function isStated(text: string, titles: StatedTitle[]): boolean {
  const words = [...new Set(wordsOf(text))];
  return titles.some((title) => title.words.size === words.length && overlap(words, title.words) === 1);
}
