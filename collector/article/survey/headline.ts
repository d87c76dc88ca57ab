import type { Head } from '../outline/types';
import { hintSet } from './hints';
import { overlap, wordsOf } from './text';
import type { Passage, Survey } from './types';

const SEPARATOR = /\s+(?:[-–—|»«›·•/\\~>]|::?|--|\/\/)\s+|\s*[|｜]\s*/;
const TITLE_NAME = /title|headline|heading|titel|subject|p-name/i;
const SITE_NAME = /logo|brand|(site|blog)[-_]?(title|name|header)/i;
const AWAY = hintSet('navigation', 'footer', 'sidebar', 'comment', 'related', 'consent', 'overlay', 'signup');
const IN_STORY = hintSet('article', 'main');
const LONGEST_HEADLINE = 300;
const LEAST_SCORE = 2.5;

const squeeze = (text: string): string => wordsOf(text).join('');

/** Tells whether a text is only the name of the site. */
function siteNameTest({ siteName, url }: Head): (text: string) => boolean {
  const labels = new URL(url).hostname
    .replace(/^www\./, '')
    .split('.')
    .map(squeeze);
  const names = new Set([squeeze(siteName), labels.join(''), ...labels.slice(0, -1)]);
  return (text) => names.has(squeeze(text));
}

/** The document's title, less a first or last part that names the site. */
export function titleWithoutSite(head: Head): string {
  const isSiteName = siteNameTest(head);
  const parts = head.title.split(new RegExp(`(${SEPARATOR.source})`));
  if (parts.length < 3) return head.title;
  if (isSiteName(parts[parts.length - 1] ?? '')) return parts.slice(0, -2).join('');
  return isSiteName(parts[0] ?? '') ? parts.slice(2).join('') : head.title;
}

/** The titles that the page states, whole and in parts, each weighted by how much of its title it is. */
function statedTitles(head: Head): { words: Set<string>; weight: number }[] {
  const isSiteName = siteNameTest(head);
  const titles = new Set([head.title, ...head.socialTitles].map((title) => title.slice(0, LONGEST_HEADLINE)));
  return [...titles].flatMap((title) => {
    const parts = title.split(SEPARATOR).filter((part) => !isSiteName(part));
    const longest = Math.max(...parts.map(({ length }) => length));
    const choices = parts.map((part, index) => ({ text: part, weight: part.length === longest || !index ? 1 : 0.6 }));
    if (parts.length > 1) choices.push({ text: parts.join(' '), weight: 1 });
    if (parts.length > 2) choices.push({ text: parts.slice(0, -1).join(' '), weight: 1 });
    return choices.map(({ text, weight }) => ({ words: new Set(wordsOf(text)), weight }));
  });
}

/** The passage that shows the page's title: a heading, as a rule, that agrees with the stated title and leads the prose. */
export function findHeadline({ head, page, passages }: Survey): Passage | null {
  const titles = statedTitles(head);
  const isSiteName = siteNameTest(head);
  let best: Passage | null = null;
  let bestScore = LEAST_SCORE;
  let proseBefore = 0;
  for (const passage of passages) {
    const { block, region, hints, linkShare } = passage;
    const lateness = proseBefore / (page.prose + 1);
    proseBefore += passage.prose;
    if (block.text.length > LONGEST_HEADLINE || (block.kind !== 'heading' && block.kind !== 'text')) continue;
    const name = `${region.name} ${region.parent?.name} ${block.innerName}`;
    const isNamed = TITLE_NAME.test(name);
    if (!block.level && !isNamed && block.bold < block.characters) continue;
    const words = wordsOf(block.text);
    let agreement = 0;
    for (const title of titles) {
      const shared = overlap(words, title.words) * words.length;
      const likeness = Math.min(1, (2 * shared) / (words.length + title.words.size || 1));
      agreement = Math.max(agreement, likeness * title.weight);
    }
    let score = 5 * agreement * agreement + ([-1.5, 4, 1, 0.5][block.level] ?? 0) - 2 * lateness;
    if (isNamed) score += 0.5;
    if (hints & IN_STORY) score += 0.5;
    if (hints & AWAY) score -= 1.5;
    if (linkShare > 0.9) score -= 0.7;
    if (block.homeLinks || SITE_NAME.test(name) || (score > bestScore && isSiteName(block.text))) score -= 6;
    if (score > bestScore && words.length) [best, bestScore] = [passage, score];
  }
  return best;
}
