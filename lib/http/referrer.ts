type Disclosure = 'full' | 'origin' | 'none';
type Disclosures = [sameOrigin: Disclosure, crossOrigin: Disclosure, httpsToHttp: Disclosure];

const DEFAULT_POLICY = 'strict-origin-when-cross-origin';

const POLICIES = new Map<string, Disclosures>([
  ['no-referrer', ['none', 'none', 'none']],
  ['no-referrer-when-downgrade', ['full', 'full', 'none']],
  ['origin', ['origin', 'origin', 'origin']],
  ['origin-when-cross-origin', ['full', 'origin', 'origin']],
  ['same-origin', ['full', 'none', 'none']],
  ['strict-origin', ['origin', 'origin', 'none']],
  [DEFAULT_POLICY, ['full', 'origin', 'none']],
  ['unsafe-url', ['full', 'full', 'full']],
]);

/** Older words, which only `<meta name="referrer">` may use. */
const LEGACY_POLICIES = new Map([
  ['never', 'no-referrer'],
  ['none', 'no-referrer'],
  ['default', DEFAULT_POLICY],
  ['always', 'unsafe-url'],
  ['origin-when-crossorigin', 'origin-when-cross-origin'],
]);

const wordsOf = (list?: string | null): string[] => list?.toLowerCase().split(/[\s,]+/) ?? [];

/** The last known policy in a header or attribute, as browsers choose it. With none, `current` stays. */
export function overridePolicy(current: string, declared?: string | null): string {
  return wordsOf(declared).findLast((word) => POLICIES.has(word)) ?? current;
}

/** A page's policy, from its header and then its meta tags. */
export function referrerPolicyOf(header?: string | null, tags?: string | null): string {
  return wordsOf(tags).reduce(
    (policy, word) => overridePolicy(policy, LEGACY_POLICIES.get(word) ?? word),
    overridePolicy(DEFAULT_POLICY, header),
  );
}

/** The Referer that a browser on `page` sends to `target`, or "" for none. */
export function referrerFor(page: URL, target: URL, policy: string): string {
  const downgrade = page.protocol === 'https:' && target.protocol === 'http:';
  const disclosure = POLICIES.get(policy)?.[page.origin === target.origin ? 0 : downgrade ? 2 : 1];
  if (disclosure === 'full') return page.origin + page.pathname + page.search;
  return disclosure === 'origin' ? `${page.origin}/` : '';
}
