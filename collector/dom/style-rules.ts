/** All that we read rules for is in an address or a font face. */
const WORTH_READING = /url\(|image-set\(|@font-face|@import/i;
/** The clock is blurred by a tenth of a millisecond, and no request is as quick as this. */
const INSTANT_MS = 0.3;

export interface PageRules {
  /** The document's CSS rules, nested and imported ones too, each with the address of its sheet. */
  rules: { rule: CSSRule; baseUrl: string }[];
  /** The addresses of the cross-origin sheets, which hide their rules. */
  unread: string[];
}

/**
 * A sheet that the browser refused to request, as under a content policy, is unreadable too but styles nothing.
 * One that an earlier page of this view left in the memory cache would look the same.
 */
function wasRefused(href: string): boolean {
  const timings = performance.getEntriesByName(href) as PerformanceResourceTiming[];
  const tookNoTime = timings.every(({ duration, responseStatus }) => duration < INSTANT_MS && responseStatus === 0);
  return timings.length > 0 && tookNoTime && !document.referrer;
}

/** Asking such a sheet for its rules throws, and the first throw in a script can take milliseconds. */
function isForeign({ href, ownerNode }: CSSStyleSheet): boolean {
  const isElsewhere = !!href?.startsWith('http') && !href.startsWith(`${location.origin}/`);
  return isElsewhere && !(ownerNode as HTMLLinkElement | null)?.crossOrigin;
}

export function rulesOf(sheet: CSSStyleSheet): CSSRuleList | null {
  try {
    return isForeign(sheet) ? null : sheet.cssRules;
  } catch {
    return null;
  }
}

/** Searching a `<style>` as text is far faster than asking for its rules. One that scripts fill has no rules in its text. */
function canSkip({ ownerNode }: CSSStyleSheet): boolean {
  const text = ownerNode?.textContent ?? '';
  return text.includes('{') && !WORTH_READING.test(text);
}

export function pageRules(): PageRules {
  const found: PageRules['rules'] = [];
  const unread = new Set<string>();

  function visitRules(rules: CSSRuleList, baseUrl: string): void {
    for (let index = 0, count = rules.length; index < count; index++) {
      const rule = rules[index] as CSSRule & Partial<CSSImportRule & CSSGroupingRule>;
      found.push({ rule, baseUrl });
      if (rule.styleSheet) visitSheet(rule.styleSheet);
      else if (rule.cssRules) visitRules(rule.cssRules, baseUrl);
    }
  }

  function visitSheet(sheet: CSSStyleSheet): void {
    if (canSkip(sheet) || (sheet.href && wasRefused(sheet.href))) return;
    const rules = rulesOf(sheet);
    if (rules) visitRules(rules, sheet.href ?? document.baseURI);
    else if (sheet.href) unread.add(sheet.href);
  }

  for (const sheet of [...document.styleSheets, ...(document.adoptedStyleSheets ?? [])]) visitSheet(sheet);
  return { rules: found, unread: [...unread] };
}
