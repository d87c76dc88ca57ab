// Checks links to places in the page itself against the ids in its stored HTML.
import { decoded } from '~/lib/downloads/names';
import type { Extraction } from '~/types/extraction';
import type { Verdict } from './check-address';

/**
 * The browser wrote this HTML, so every attribute is `name="value"`. Comments and the content of scripts, styles and
 * templates are matched in order to be skipped.
 */
const START_TAG =
  /<!--[^]*?-->|<(script|style|template|noscript)\b([^>]*)>[^]*?<\/\1>|<([a-z][^\s>]*)((?: [^\s=]+="[^"]*")+)/g;
const ATTRIBUTE = / ([^\s=]+)="([^"]*)"/g;
const ESCAPES: Record<string, string> = { amp: '&', quot: '"', lt: '<', gt: '>', nbsp: '\u00a0' };
/** A route or state that only the page's scripts can judge: `#/inbox`, `#!inbox`, `#page=2`. */
const FOR_SCRIPTS = /^[/!?]|=/;

function targetsIn(html: string): Set<string> {
  const targets = new Set<string>();
  for (const [, , skipped, tag, attributes = skipped ?? ''] of html.matchAll(START_TAG)) {
    if (!/ (id|name)="/.test(attributes)) continue;
    for (const [, name, value = ''] of attributes.matchAll(ATTRIBUTE)) {
      if (name !== 'id' && !(name === 'name' && tag === 'a')) continue;
      targets.add(value.replace(/&(\w+);/g, (escaped, word: string) => ESCAPES[word] ?? escaped));
    }
  }
  return targets;
}

/** Makes the function that judges an address in the page. */
export function fragmentChecker({ html, partial }: Pick<Extraction, 'html' | 'partial'>): (href: string) => Verdict {
  const targets = targetsIn(html);
  const verdict = (outcome: Verdict['outcome'], reason: string | null = null): Verdict => ({
    outcome,
    status: null,
    finalUrl: null,
    reason,
  });

  return (href) => {
    // What follows `:~:` is a text to highlight.
    const [written = ''] = href.slice(href.indexOf('#') + 1).split(':~:', 1);
    const name = decoded(written);
    // Code hosts prefix the ids in users' documents, and scroll to them by script.
    const exists = [written, name, `user-content-${name}`].some((id) => targets.has(id));
    if (exists || /^(top)?$/i.test(name)) return verdict('ok');
    if (FOR_SCRIPTS.test(name)) return verdict('unchecked', 'Only the page’s own scripts can follow this link.');
    if (partial)
      return verdict('unchecked', 'The page had not finished loading, so this place may be missing from it.');
    return verdict('broken', 'Nothing in the page has this id.');
  };
}
