import { foldText } from '~/lib/text/fold';
import type { Facet } from './list';
import { hasTag, splitTags } from './tags';

const MOST_SUGGESTED = 8;

export interface TagSuggestion {
  tag: string;
  isChosen: boolean;
  /** The typed line with this tag added, or taken out. */
  toggled: string;
}

/** Tags as a line in which the next one can be typed at once. */
export function tagLine(tags: string[]): string {
  return tags.map((tag) => `${tag}, `).join('');
}

/** The most used of the library's tags or, while one is half typed, those that would complete it. */
export function suggestTags(existing: Facet[], typed: string): TagSuggestion[] {
  const names = [...existing].sort((a, b) => b.count - a.count).map(({ name }) => name);
  const parts = splitTags(typed);
  const last = parts.at(-1)!;
  const completions =
    last && !hasTag(names, last) ? names.filter((name) => foldText(name).includes(foldText(last))) : [];
  const chosen = (completions.length ? parts.slice(0, -1) : parts).filter(Boolean);
  return (completions.length ? completions : names).slice(0, MOST_SUGGESTED).map((tag) => {
    const isChosen = hasTag(chosen, tag);
    return {
      tag,
      isChosen,
      toggled: tagLine(isChosen ? chosen.filter((one) => !hasTag([tag], one)) : [...chosen, tag]),
    };
  });
}
