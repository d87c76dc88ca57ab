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

/** The last known policy among those that a page declares, as browsers choose it. */
export function referrerPolicyOf(...declared: (string | null)[]): string {
  const words = declared.flatMap((list) => list?.toLowerCase().split(/[\s,]+/) ?? []);
  return words.filter((word) => POLICIES.has(word)).pop() ?? DEFAULT_POLICY;
}

/** The Referer that a browser on `page` sends to `target`, or "" for none. */
export function referrerFor(page: URL, target: URL, policy: string): string {
  const downgrade = page.protocol === 'https:' && target.protocol === 'http:';
  const disclosure = POLICIES.get(policy)?.[page.origin === target.origin ? 0 : downgrade ? 2 : 1];
  if (disclosure === 'full') return page.origin + page.pathname + page.search;
  return disclosure === 'origin' ? `${page.origin}/` : '';
}
